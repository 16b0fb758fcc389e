import { run } from '@/scripts/tools/run';

/** Expo's command needs no network and no account with these. The caller's own environment wins. */
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Headless skips the download of DevTools, but it also hides the QR code, which a person at a terminal needs.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
};

export function expo(args: string[]): void {
  run('tsx', ['scripts/build-assets.ts']);
  run('expo', args, { ...OFFLINE, ...process.env });
}

export function exportPhoneBundles(platforms: ('ios' | 'android')[], folder: string): void {
  // Hermes has no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  expo(['export', ...platforms.flatMap((platform) => ['--platform', platform]), '--output-dir', folder, ...bytecode]);
}
