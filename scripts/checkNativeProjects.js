// Generates the iOS and Android projects in a temporary directory and checks what the stores see.
// Neither platform's SDK is needed.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

import { OFFLINE_EXPO_ENV, ROOT_DIRECTORY } from './environment.js';

const { Manifest, Resources, Scheme } = configPlugins.AndroidConfig;

const PREBUILD_INPUTS = ['app.config.js', 'app.json', 'assets', 'package.json', 'src'];
const LIBRARY_MANIFESTS = 'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';
const LOCALES = [
  { language: 'ru', appName: 'Кузовок', script: 'Cyrillic' },
  { language: 'en', appName: 'Kuzovok', script: 'Latin' },
];

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'kuzovok-prebuild-'));
const androidDirectory = path.join(projectDirectory, 'android/app/src/main');

function runNpx(args, cwd = ROOT_DIRECTORY) {
  const env = { ...process.env, ...OFFLINE_EXPO_ENV, CI: '1' };
  return execFileSync('npx', args, { cwd, env, stdio: 'pipe', encoding: 'utf8' });
}

function readIosFile(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, 'ios', relativePath), 'utf8');
}

function readAppManifest() {
  return Manifest.readAndroidManifestAsync(path.join(androidDirectory, 'AndroidManifest.xml'));
}

// Gradle merges the manifests of the libraries into the app's, less the entries marked "remove".
async function getMergedPermissionNames() {
  const libraryManifests = fs
    .globSync(LIBRARY_MANIFESTS, { cwd: ROOT_DIRECTORY })
    .map((filePath) => Manifest.readAndroidManifestAsync(path.join(ROOT_DIRECTORY, filePath)));
  const manifests = await Promise.all([readAppManifest(), ...libraryManifests]);

  const declaredNames = new Set();
  const removedNames = new Set();
  for (const { $: attributes } of manifests.flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  )) {
    const names = attributes['tools:node'] === 'remove' ? removedNames : declaredNames;
    names.add(attributes['android:name']);
  }
  return [...declaredNames.difference(removedNames)].sort();
}

before(() => {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runNpx(['expo', 'prebuild', '--no-install'], projectDirectory);
});

after(() => fs.rmSync(projectDirectory, { recursive: true }));

it('has the package versions that the Expo SDK expects', () => {
  assert.doesNotThrow(() => runNpx(['expo', 'install', '--check']));
});

describe('Android project', () => {
  it('requests only the permissions that the app uses', async () => {
    assert.deepEqual(await getMergedPermissionNames(), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
    ]);
  });

  it('keeps app data out of cloud backups', async () => {
    const application = Manifest.getMainApplicationOrThrow(await readAppManifest());

    assert.equal(application.$['android:allowBackup'], 'false');
  });

  it('keeps the session token out of device transfers', async () => {
    const application = Manifest.getMainApplicationOrThrow(await readAppManifest());

    assert.equal(
      application.$['android:dataExtractionRules'],
      '@xml/secure_store_data_extraction_rules',
    );
  });

  it('opens kuzovok:// links', async () => {
    assert.ok(Scheme.hasScheme('kuzovok', await readAppManifest()));
  });

  for (const { language, appName } of LOCALES) {
    it(`names the app in ${language}`, async () => {
      const { resources } = await Resources.readResourcesXMLAsync({
        path: path.join(androidDirectory, `res/values-b+${language}/strings.xml`),
      });

      assert.match(Resources.getResourceItemsAsObject(resources.string).app_name, RegExp(appName));
    });
  }
});

describe('iOS project', () => {
  // toastify-react-native depends on it, and its pod copies every icon font into the app.
  it('does not link react-native-vector-icons', () => {
    const output = runNpx([
      'expo-modules-autolinking',
      'react-native-config',
      '--platform=ios',
      '--json',
    ]);

    assert.equal(JSON.parse(output).dependencies['react-native-vector-icons'], undefined);
  });

  it('declares only the required usage descriptions', () => {
    assert.deepEqual(readIosFile('Kuzovok/Info.plist').match(/NS\w+UsageDescription/g), [
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // Never shown. App Store Connect requires it because expo-location links CoreMotion:
      // https://github.com/expo/expo/issues/49319
      'NSMotionUsageDescription',
    ]);
  });

  it("removes the development launcher's local network prompt from a release build", () => {
    assert.match(
      readIosFile('Kuzovok.xcodeproj/project.pbxproj'),
      /Strip Local Network Keys for Release/,
    );
  });

  it('opens kuzovok:// links', () => {
    assert.match(
      readIosFile('Kuzovok/Info.plist'),
      /CFBundleURLSchemes<\/key>\s*<array>\s*<string>kuzovok</,
    );
  });

  for (const { language, appName, script } of LOCALES) {
    const stringsPath = `Kuzovok/Supporting/${language}.lproj/InfoPlist.strings`;

    it(`names the app in ${language}`, () => {
      assert.match(readIosFile(stringsPath), RegExp(`CFBundleDisplayName = "${appName}"`));
    });

    it(`translates the usage descriptions into ${language}`, () => {
      const translatedKey = RegExp(String.raw`NS\w+(?= = "\p{Script=${script}})`, 'gu');

      assert.deepEqual(readIosFile(stringsPath).match(translatedKey), [
        'NSLocationWhenInUseUsageDescription',
        'NSMotionUsageDescription',
      ]);
    });
  }
});
