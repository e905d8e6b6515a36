import { execFileSync } from 'node:child_process';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1' },
    },
  ),
);
const { infoPlist } = config.ios;
const { manifest } = config._internal.modResults.android.manifest;

it('declares exactly these iOS usage texts', () => {
  const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(usageTexts)).toEqual({
    NSCameraUsageDescription:
      'Wearline uses the camera to photograph the bike part you want checked.',
    NSMicrophoneUsageDescription:
      'Wearline uses the microphone to record the noise you want checked.',
    NSPhotoLibraryUsageDescription:
      'Wearline opens your library so you can pick a photo of a bike part.',
  });
});

it('declares no iOS background mode', () => {
  expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
});

it('requests exactly these Android permissions', () => {
  const permissionNames = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

it('excludes the session token from Android backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
