// Checks the output of `npm run build`: bundle size, fonts, and that no dev code ships.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTE_COUNT = 6_000_000;

type Metadata = { fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }> };

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8')) as Metadata;

for (const platform of ['ios', 'android']) {
  const files = fileMetadata[platform];
  assert.ok(files, `dist/ has no ${platform} bundle`);
  const bundlePath = `dist/${files.bundle}`;
  const byteCount = statSync(bundlePath).size;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };

  assert.match(bundlePath, /\.hbc$/, `${platform} bundle is not Hermes bytecode`);
  assert.ok(
    byteCount <= MAX_BUNDLE_BYTE_COUNT,
    `${platform} bundle has ${byteCount} bytes, expected at most ${MAX_BUNDLE_BYTE_COUNT}`,
  );
  assert.ok(sources.includes('/src/App.tsx'), `${platform} source map does not list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
    `${platform} bundle includes dev or test code`,
  );
  assert.equal(
    files.assets.filter(({ ext }) => ext === 'ttf').length,
    1,
    `${platform} bundle must include exactly one font`,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, one font, no dev code`);
}
