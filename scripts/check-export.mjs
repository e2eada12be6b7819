// Checks the output of `npm run export -- --source-maps`: no dev code, and a bounded size.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 8_000_000;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const { fileMetadata } = readJson('dist/metadata.json');
for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = readJson(`${bundlePath}.map`);
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${sources.length} modules, ${size} bytes`);

  assert.ok(
    sources.includes('/src/App.tsx'),
    `${bundlePath}.map must list /src/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|e2e|server)\//.test(source)),
    [],
    `The ${platform} bundle must contain no development module`,
  );
  assert.ok(
    size < MAX_BUNDLE_BYTES,
    `The ${platform} bundle must be under ${MAX_BUNDLE_BYTES} bytes, received ${size}`,
  );
}
