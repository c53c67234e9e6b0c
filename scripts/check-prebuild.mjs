// Generates the native projects in temporary copies of the app, and checks their settings.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { EXPO_ENVIRONMENT } from './expo-environment.mjs';

const PROJECT_FILES = [
  'app.config.js',
  'assets',
  'package.json',
  'plugins',
  'react-native.config.js',
];
const APPLICATION_ID = 'com.swagat.agent';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const DEFAULT_SETTINGS = {
  APPLICATION_ID,
  APP_VARIANT: '',
  GOOGLE_SERVICES_JSON: '',
  GOOGLE_SERVICES_PLIST: '',
};
const PLACEHOLDER_FILES = {
  'google-services.json': JSON.stringify({ project_info: { project_id: 'placeholder' } }),
  'GoogleService-Info.plist': '<plist version="1.0"><dict></dict></plist>',
};

/** Runs `expo prebuild` with `settings` before the enclosing suite, and returns its readers. */
function setUpProject(iosName, settings) {
  const directory = mkdtempSync(path.join(tmpdir(), 'swagat-prebuild-'));
  const env = { ...EXPO_ENVIRONMENT, ...DEFAULT_SETTINGS, ...settings, CI: '1' };
  const runCommand = (...args) => execFileSync('npx', args, { cwd: directory, env, stdio: 'pipe' });
  const readFile = (file) => readFileSync(path.join(directory, file), 'utf8');

  before(() => {
    for (const file of PROJECT_FILES) cpSync(file, path.join(directory, file), { recursive: true });
    for (const [file, text] of Object.entries(PLACEHOLDER_FILES)) {
      writeFileSync(path.join(directory, file), text);
    }
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
    runCommand('expo', 'prebuild', '--no-install');
  });
  after(() => rmSync(directory, { recursive: true }));

  return {
    readFile,
    readIosFile: (file) => readFile(`ios/${iosName}/${file}`),
    isCrashlyticsLinked(platform) {
      const args = ['react-native-config', '--platform', platform, '--json'];
      const { dependencies } = JSON.parse(runCommand('expo-modules-autolinking', ...args));
      return '@react-native-firebase/crashlytics' in dependencies;
    },
  };
}

function testCleartext(project, isAllowed) {
  test(`${isAllowed ? 'allows' : 'refuses'} cleartext traffic`, () => {
    assert.match(
      project.readFile(ANDROID_MANIFEST),
      RegExp(`android:usesCleartextTraffic="${isAllowed}"`),
    );
    assert.match(
      project.readIosFile('Info.plist'),
      RegExp(`<key>NSAllowsArbitraryLoads</key>\\s*<${isAllowed}/>`),
    );
  });
}

function testApplicationId(project, applicationId) {
  test(`has the identifier ${applicationId}`, () => {
    assert.ok(project.readFile('android/app/build.gradle').includes(`'${applicationId}'`));
    assert.ok(project.readIosFile('Info.plist').includes(`<string>${applicationId}</string>`));
  });
}

function testProductionSettings(project) {
  testApplicationId(project, APPLICATION_ID);
  testCleartext(project, false);

  test('asks Android for the camera, the internet and vibration only', () => {
    const pattern = /<uses-permission android:name="android\.permission\.(\w+)"\/>/g;
    const names = [...project.readFile(ANDROID_MANIFEST).matchAll(pattern)].map(([, name]) => name);
    assert.deepEqual(names.sort(), ['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  // The development launcher's build phase removes the local network text from release builds.
  test('has iOS permission texts for the camera and the development launcher only', () => {
    const names = project.readIosFile('Info.plist').match(/NS\w+UsageDescription/g);
    assert.deepEqual(names.sort(), ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  });

  test('keeps app data out of backups', () => {
    assert.match(project.readFile(ANDROID_MANIFEST), /android:allowBackup="false"/);
    assert.match(project.readIosFile('AppDelegate.swift'), /isExcludedFromBackup = true/);
  });
}

describe('a production build without Firebase files', () => {
  const project = setUpProject('Swagat', {});

  testProductionSettings(project);

  test('does not link Crashlytics', () => {
    assert.deepEqual(['ios', 'android'].filter(project.isCrashlyticsLinked), []);
  });
});

describe('a production build with Firebase files', () => {
  const project = setUpProject('Swagat', {
    GOOGLE_SERVICES_JSON: './google-services.json',
    GOOGLE_SERVICES_PLIST: './GoogleService-Info.plist',
  });

  testProductionSettings(project);

  test('links Crashlytics', () => {
    assert.deepEqual(['ios', 'android'].filter(project.isCrashlyticsLinked), ['ios', 'android']);
  });

  test('sets up Firebase on Android', () => {
    assert.match(project.readFile('android/app/google-services.json'), /placeholder/);
    assert.match(
      project.readFile('android/app/build.gradle'),
      /com\.google\.firebase\.crashlytics/,
    );
  });

  test('sets up Firebase on iOS', () => {
    assert.match(project.readIosFile('AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
    assert.match(project.readFile('ios/Podfile.properties.json'), /useFrameworks": "dynamic"/);
  });
});

describe('a development build', () => {
  const project = setUpProject('SwagatDev', { APP_VARIANT: 'development' });

  testApplicationId(project, `${APPLICATION_ID}.dev`);
  testCleartext(project, true);
});
