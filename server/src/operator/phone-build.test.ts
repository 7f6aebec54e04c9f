import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { launch, temporaryFolder } from './testing';

const ROOT = join(import.meta.dirname, '../../..');

test('the native projects ask only for what the app uses, in both languages', async () => {
  const folder = temporaryFolder();
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(join(ROOT, 'app', name), join(folder, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  const expo = join(ROOT, 'node_modules/expo/bin/cli');
  const settings = {
    HOME: folder,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_GIT_STATUS: '1',
    GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    GOOGLE_MAPS_IOS_KEY: 'ios-key',
  };
  const prebuild = launch(process.execPath, [expo, 'prebuild', '--no-install'], settings, folder);
  const { code, output } = await prebuild.ended;
  expect(code, output).toBe(0);
  const read = (path: string) => readFileSync(join(folder, path), 'utf8');

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest.match(/(?<=android\.permission\.)\w+(?!.*"remove")/g)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:usesCleartextTraffic="false"');
  expect(manifest).toContain('geo.API_KEY" android:value="android-key"');

  const plist = read('ios/MultiService/Info.plist').replace(/>\s+</g, '><');
  expect(plist).toContain('<key>GMSApiKey</key><string>ios-key</string>');
  expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  expect(plist).toContain('<string>location</string>');
  expect(read('ios/MultiService/MultiService.entitlements')).not.toContain('aps-environment');
  const promptsIn = (text: string) => text.match(/NS\w+UsageDescription/g)!.sort();
  expect(promptsIn(plist)).toHaveLength(3);
  for (const language of ['en', 'vi'])
    expect(
      promptsIn(read(`ios/MultiService/Supporting/${language}.lproj/InfoPlist.strings`)),
    ).toEqual(promptsIn(plist));
});
