// Exports the production Hermes bundles for both platforms, and checks what they contain.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { EXPO_ENVIRONMENT } from './expo-environment.mjs';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 4_500_000;
const EXPECTED_FONTS = [
  'Feather',
  'PlusJakartaSans_500Medium',
  'PlusJakartaSans_600SemiBold',
  'PlusJakartaSans_700Bold',
  'PlusJakartaSans_800ExtraBold',
];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|server\/(?!rules\/))\b/;
const LARGEST_PACKAGE_COUNT = 8;

const workDirectory = mkdtempSync(path.join(tmpdir(), 'swagat-export-'));
const outputDirectory = path.join(workDirectory, 'dist');
const readJson = (file) => JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));

function exportBundles() {
  const options = ['--source-maps', '--dump-assetmap', '--output-dir', outputDirectory];
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...options, ...platformOptions], {
    // Metro caches inlined settings under TMPDIR, and a real build must not reuse this address.
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: 'https://swagat.bank.example',
      TMPDIR: workDirectory,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function printLargestPackages({ sources, sourcesContent }) {
  const sizeByPackage = new Map();
  sources.forEach((source, index) => {
    const name = /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? '(app)';
    sizeByPackage.set(name, (sizeByPackage.get(name) ?? 0) + (sourcesContent[index]?.length ?? 0));
  });
  const largest = [...sizeByPackage].sort(([, first], [, second]) => second - first);
  for (const [name, size] of largest.slice(0, LARGEST_PACKAGE_COUNT)) {
    console.log(`  ${String(Math.round(size / 1000)).padStart(5)} KB of source  ${name}`);
  }
}

function checkBundle(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const byteCount = statSync(path.join(outputDirectory, bundle)).size;
  const sourceMap = readJson(`${bundle}.map`);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
  printLargestPackages(sourceMap);

  assert.match(bundle, /\.hbc$/, `The ${platform} bundle is not Hermes bytecode`);
  // Shows that paths have the form that DEVELOPMENT_SOURCE_PATTERN expects.
  assert.ok(sourceMap.sources.includes('/App.js'), `The ${platform} source map lacks /App.js`);
  assert.deepEqual(
    sourceMap.sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle contains development files`,
  );
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
}

function checkFonts() {
  const fonts = Object.values(readJson('assetmap.json')).filter(({ type }) =>
    /^[ot]tf$/.test(type),
  );
  assert.deepEqual(fonts.map(({ name }) => name).sort(), EXPECTED_FONTS);
}

try {
  exportBundles();
  PLATFORMS.forEach(checkBundle);
  checkFonts();
} finally {
  rmSync(workDirectory, { recursive: true });
}
