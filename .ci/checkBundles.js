// Fails when a native bundle in dist/ contains development code or exceeds MAX_BYTE_COUNT.
const assert = require('node:assert');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTE_COUNT = 9_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e|benchmarks|src\/.*__tests__|node_modules\/(react-native-web|react-dom))\//;

function readJsonFile(relativePath) {
  return JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'),
  );
}

const { fileMetadata } = readJsonFile('metadata.json');

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readJsonFile(`${bundle}.map`);
  assert(
    sources.includes('/src/App.tsx'),
    `${platform} source map does not list /src/App.tsx`,
  );
  assert.deepStrictEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...filePaths].reduce(
    (sum, filePath) =>
      sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets, no development code`,
  );
  assert(
    byteCount <= MAX_BYTE_COUNT,
    `${platform} byteCount ${byteCount} exceeds ${MAX_BYTE_COUNT}`,
  );
}
