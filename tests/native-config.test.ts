/** Generates the Android and iOS projects in a temporary folder, which needs no SDK, and reads what a build would. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

import config from '@/app.config';
import { colors } from '@/constants/theme';

const root = path.resolve(__dirname, '..');
const project = mkdtempSync(path.join(tmpdir(), 'native-config-'));

const read = (file: string): string => readFileSync(path.join(project, file), 'utf8');

function expo(...args: string[]): string {
  return execFileSync(process.execPath, [path.join(root, 'node_modules/expo/bin/cli'), ...args], {
    cwd: project,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function androidManifest(variant: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(project, 'android/app/src', variant, 'AndroidManifest.xml'),
  );
}

async function permissions(variant: string): Promise<{ granted: string[]; removed: string[] }> {
  const entries = (await androidManifest(variant)).manifest['uses-permission'] ?? [];
  const names = (isRemoved: boolean): string[] =>
    entries
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  return { granted: names(false), removed: names(true) };
}

beforeAll(() => {
  for (const file of ['package.json', 'app.config.ts', 'plugins', 'assets/generated']) {
    cpSync(path.join(root, file), path.join(project, file), { recursive: true });
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  expo('prebuild', '--no-install');
});

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  test('a release may only vibrate and play sound', async () => {
    expect((await permissions('main')).granted.sort()).toEqual(['MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  });

  test('the network, microphone and storage permissions of libraries are removed', async () => {
    expect((await permissions('main')).removed).toEqual(
      expect.arrayContaining([
        'INTERNET',
        'ACCESS_NETWORK_STATE',
        'RECORD_AUDIO',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', async (variant) => {
    expect((await permissions(variant)).granted).toContain('INTERNET');
  });

  test('nothing is backed up, moved to another device or run in the background', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await androidManifest('main'));
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.service ?? []).toEqual([]);

    const rules = read(`android/app/src/main/res/${application.$['android:dataExtractionRules']?.slice(1)}.xml`);
    expect(rules).not.toContain('<include');
    for (const route of ['cloud-backup', 'device-transfer']) {
      const section = rules.split(route)[1];
      for (const domain of ['root', 'file', 'database', 'sharedpref']) {
        expect(section).toContain(`<exclude domain="${domain}" path="." />`);
      }
    }
  });
});

describe('iOS', () => {
  test('the app asks for no permission and has no background mode', () => {
    const { infoPlist } = JSON.parse(expo('config', '--type', 'introspect', '--json')).ios;
    expect(infoPlist.CFBundleDisplayName).toBe('Grammar Learning Kids');
    expect(Object.keys(infoPlist).filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([]);
  });

  // Expo does not generate the iOS project on Windows.
  const testWithProject = process.platform === 'win32' ? test.skip : test;

  testWithProject('the database folder is kept out of iCloud backup before the app starts', () => {
    expect(read('ios/GrammarLearningKids/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  test('that folder is still where expo-sqlite keeps its files', () => {
    expect(read('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });
});

test("the colors outside the app are the theme's", () => {
  expect(config.web).toMatchObject({ themeColor: colors.sky, backgroundColor: colors.paper });
});
