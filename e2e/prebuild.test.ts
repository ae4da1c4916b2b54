import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { makeScratchDir } from '../server/test/support/machine';
import { projectRoot } from './support/build';

const modules = join(projectRoot, 'node_modules');
const folder = makeScratchDir('prebuild');
const read = (path) => readFileSync(join(folder, path), 'utf8');
const IOS = 'ios/MedicalCollegeGuide';
const ANDROID = 'android/app/src/main';

// Writing the native projects needs no SDK, and the template comes with Expo's package.
beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(projectRoot, 'app', name), join(folder, name), { recursive: true });
  }
  symlinkSync(modules, join(folder, 'node_modules'));
  const template = join(modules, 'expo/template.tgz');
  execFileSync(
    process.execPath,
    [join(modules, 'expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: folder,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APP_ID: 'com.example.guide',
        APP_VARIANT: '',
      },
      stdio: 'pipe',
    }
  );
});
afterAll(() => rmSync(folder, { recursive: true }));

it('gives iOS the scene life cycle', () => {
  expect(read(`${IOS}/Info.plist`)).toMatch(/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
  expect(read(`${IOS}/AppDelegate.swift`)).not.toContain('UIWindow(frame:');
});

it('asks for the network alone, and only over HTTPS', () => {
  const manifest = read(`${ANDROID}/AndroidManifest.xml`);
  const permissions = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*>/g)];
  const named = (removed) =>
    permissions.filter(([tag]) => tag.includes('"remove"') === removed).map(([, name]) => name);
  expect(named(false)).toEqual(['INTERNET']);
  // Libraries add these later, when Gradle merges their manifests.
  expect(named(true)).toEqual(
    expect.arrayContaining(['ACCESS_WIFI_STATE', 'USE_BIOMETRIC', 'WRITE_EXTERNAL_STORAGE'])
  );
  expect(manifest).not.toContain('usesCleartextTraffic');
  expect(read(`${IOS}/Info.plist`)).not.toContain('UsageDescription');
  expect(read(`${IOS}/Info.plist`)).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
});

it('keeps the databases and the token out of backups and device transfer', () => {
  const manifest = read(`${ANDROID}/AndroidManifest.xml`);
  expect(manifest).toContain('android:allowBackup="false"');
  const [, name] = /android:dataExtractionRules="@xml\/(\w+)"/.exec(manifest);
  const rules = read(`node_modules/expo-secure-store/android/src/main/res/xml/${name}.xml`);
  // Where a rule includes anything, Android copies nothing else.
  expect(
    /<device-transfer>.*<\/device-transfer>/s.exec(rules)[0].match(/<(in|ex)clude.*>/g)
  ).toEqual([
    '<include domain="sharedpref" path="."/>',
    '<exclude domain="sharedpref" path="SecureStore"/>',
  ]);

  expect(read('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
    'documentDirectory?.appendingPathComponent("SQLite")'
  );
  expect(read(`${IOS}/AppDelegate.swift`)).toMatch(/"SQLite".*isExcludedFromBackup = true/s);
});

it('keeps Android on HTTP/1.1 from before React Native starts', () => {
  expect(read(`${ANDROID}/java/com/example/guide/MainApplication.kt`)).toMatch(
    /onCreate.*Protocol\.HTTP_1_1.*loadReactNative\(this\)/s
  );
});
