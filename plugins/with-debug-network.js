const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const INTERNET = 'android.permission.INTERNET';
const DEBUG_VARIANTS = ['debug', 'debugOptimized'];

/**
 * The main manifest always blocks the network, so that no forgotten setting can put it into a release.
 * A debug build loads its code from Metro, and gets the permission back in its own manifest.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDebugNetwork(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const variant of DEBUG_VARIANTS) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', variant, 'AndroidManifest.xml');
        const { manifest } = await readAndroidManifestAsync(file);
        const others = (manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== INTERNET);
        manifest['uses-permission'] = [...others, { $: { 'android:name': INTERNET, 'tools:node': 'replace' } }];
        await writeAndroidManifestAsync(file, { manifest });
      }
      return mod;
    },
  ]);
};
