import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { EXPO_ENV, ROOT } from '../../scripts/lib/run.js';

const project = mkdtempSync(join(tmpdir(), 'hqms-native-'));
const generated = (path: string) => readFileSync(join(project, path), 'utf8').replace(/>\s+</g, '><');

// This writes the projects' source from Expo's own template, which takes no mobile SDK. Nothing is compiled.
beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join(ROOT, 'app', name), join(project, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  const expo = join(ROOT, 'node_modules/expo');
  const command = [
    join(expo, 'bin/cli'),
    'prebuild',
    '--no-install',
    '--template',
    join(expo, 'template.tgz'),
  ];
  await promisify(execFile)(process.execPath, command, {
    cwd: project,
    env: { ...process.env, ...EXPO_ENV, CI: '1' },
  });
}, 180_000);
afterAll(() => rmSync(project, { recursive: true }));

test('the iOS project turns, fits an iPad, says why it asks and stays out of iCloud', () => {
  const info = generated('ios/QualityWorkspace/Info.plist');
  for (const use of ['Camera', 'PhotoLibrary', 'LocalNetwork']) {
    expect(info).toContain(`NS${use}UsageDescription`);
    expect(generated('ios/QualityWorkspace/Supporting/es.lproj/InfoPlist.strings')).toContain(
      `NS${use}Usage`,
    );
  }
  expect(info).not.toMatch(/Microphone|FaceID|NSAllowsArbitraryLoads<\/key><true/);
  expect(info).toContain('UIInterfaceOrientationLandscapeLeft');
  const settings = generated('ios/QualityWorkspace.xcodeproj/project.pbxproj');
  expect(settings).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org\.hqms\.app/);
  expect(settings).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  expect(generated('ios/QualityWorkspace/Images.xcassets/AppIcon.appiconset/Contents.json')).toContain(
    '.png',
  );
  expect(generated('ios/QualityWorkspace/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*startReactNative/s,
  );
});

test('the Android project turns, has our icon, and neither backs up nor fetches updates', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:screenOrientation="unspecified"');
  expect(manifest).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  for (const unwanted of ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])
    expect(manifest).toContain(`${unwanted}" tools:node="remove"`);
  expect(generated('android/app/build.gradle')).toContain("applicationId 'org.hqms.app'");
  expect(
    existsSync(join(project, 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp')),
  ).toBe(true);
});
