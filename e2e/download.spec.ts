import { gzipSync } from 'node:zlib';
import { expect, test } from './support/fixtures';

const MOST_GZIPPED_BYTES = 420_000;

test('sign-in shows after a small download, compressed and cached for good', async ({ open }) => {
  const replies = [];
  const page = await open(null, 'sign-in', { before: (fresh) => fresh.on('response', (reply) => replies.push(reply)) });
  await expect(page.getByTestId('sign-in-submit')).toBeVisible();
  const ofType = (type) => replies.filter((reply) => reply.request().resourceType() === type);

  const scripts = ofType('script');
  const sizes = await Promise.all(scripts.map(async (script) => gzipSync(await script.body()).length));
  const bytes = sizes.reduce((sum, size) => sum + size);
  console.log(`Script before sign-in: ${bytes} bytes gzipped`);
  expect(bytes).toBeLessThanOrEqual(MOST_GZIPPED_BYTES);

  for (const script of scripts) {
    expect(script.headers()['content-encoding']).toMatch(/^(br|gzip)$/);
    expect(script.headers()['cache-control']).toContain('immutable');
  }
  expect(ofType('document').map((html) => html.headers()['cache-control'])).toEqual(['no-store']);
});
