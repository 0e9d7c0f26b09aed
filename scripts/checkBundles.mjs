// Exports the production entry for Android and iOS, and checks what the bundles hold.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'frontend/dist';
const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE = /(^|\/)frontend\/(dev|tests)\/|^\/?(dev|tests)\//;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

execFileSync('npx', ['expo', 'export', '--platform', 'android', '--platform', 'ios', '--source-maps'], {
  cwd: 'frontend',
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.kasauti.example' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const [platform, { bundle }] of Object.entries(
  readJson(`${OUTPUT_DIRECTORY}/metadata.json`).fileMetadata,
)) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${bundle}`;
  const { sources } = readJson(`${bundlePath}.map`);
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: bytecode_bytes=${byteCount} module_count=${sources.length}`);

  assert(
    sources.some((source) => source.endsWith('/App.js')),
    `${platform} source map does not list App.js`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `${platform} bundle holds development modules`,
  );
  assert(byteCount <= MAX_BYTECODE_BYTES, `${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
}
