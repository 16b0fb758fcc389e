const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** @type {import('expo/metro-config').MetroConfig} */
const config = getDefaultConfig(__dirname);

// On the web, SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');

/** These run their imports at once, so that app/warm-up.tsx readies a whole screen by naming it. */
const STUDENT_FOLDERS = ['challenge', 'create', 'gallery', 'home', 'levels', 'practice', 'sentences', 'tree'];

const studentFiles = STUDENT_FOLDERS.map((name) => path.join(__dirname, 'components', name)).flatMap((folder) =>
  readdirSync(folder).map((file) => path.join(folder, file)),
);

// Any other module runs when it is first used, not when it is imported, so a cold start pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: { blockList: Object.fromEntries(studentFiles.map((file) => [file, true])) },
  },
});

module.exports = config;
