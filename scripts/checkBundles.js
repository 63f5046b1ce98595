// Exports the release Hermes bundles of both platforms and checks their size and contents.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { OFFLINE_EXPO_ENV, ROOT_DIRECTORY } from './environment.js';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_500_000;

// The bundles are inspected and never run. Both values are set so that no code is optimized away.
const BUILD_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.example',
};

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'kuzovok-bundles-'));

function readOutputJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function readPlatformMetadata(platform) {
  return readOutputJson('metadata.json').fileMetadata[platform];
}

function getModulePaths(platform) {
  return readOutputJson(`${readPlatformMetadata(platform).bundle}.map`).sources;
}

function getFontNames(platform) {
  const assetsByHash = readOutputJson('assetmap.json');
  return readPlatformMetadata(platform)
    .assets.filter((asset) => ['ttf', 'otf'].includes(asset.ext))
    .map((asset) => assetsByHash[path.basename(asset.path)].name)
    .sort();
}

before(() => {
  const exportOptions = ['--source-maps', '--dump-assetmap', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...exportOptions], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_EXPO_ENV, ...BUILD_SETTINGS },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
});

after(() => fs.rmSync(outputDirectory, { recursive: true }));

for (const platform of PLATFORMS) {
  describe(`${platform} bundle`, () => {
    it('starts from the production entry', () => {
      assert.ok(getModulePaths(platform).includes('/index.js'));
    });

    it('holds no module from dev/ or server/', () => {
      const forbiddenPaths = getModulePaths(platform).filter((modulePath) =>
        /^\/(dev|server)\//.test(modulePath),
      );

      assert.deepEqual(forbiddenPaths, []);
    });

    it(`is at most ${MAX_BUNDLE_BYTES} bytes`, (context) => {
      const bundlePath = path.join(outputDirectory, readPlatformMetadata(platform).bundle);
      const bundleBytes = fs.statSync(bundlePath).size;

      context.diagnostic(`${bundleBytes} bytes`);
      assert.ok(bundleBytes <= MAX_BUNDLE_BYTES, `The bundle is ${bundleBytes} bytes`);
    });

    it('holds only the fonts that the app uses', () => {
      assert.deepEqual(getFontNames(platform), [
        'Ionicons',
        'Onest_400Regular',
        'Onest_500Medium',
        'Onest_600SemiBold',
        'Onest_800ExtraBold',
      ]);
    });
  });
}
