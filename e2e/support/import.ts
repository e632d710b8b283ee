import { readFileSync } from 'node:fs';
import { expect } from './fixtures';
import { press } from './screen';

export const sample = (name) => ({
  name,
  buffer: readFileSync(new URL(`../../backend/tests/imports/sheets/${name}`, import.meta.url)),
});

export async function chooseFile(page, { name, buffer }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(buffer) });
}

export async function downloaded(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, buttonName)]);
  expect(await download.failure()).toBeNull();
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}
