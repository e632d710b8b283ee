import fs from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { DAY_MS, MINUTE_MS } from '@lotkeeper/core';
import { PASSWORD } from '../backend/tests/support/furnish';
import { expect, test } from './support/fixtures';
import { look, shown } from './support/screen';
import { expectTitle, row, words } from './support/steps';

async function inspect(page, name) {
  await look(page, name);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
}

test('a clock a year ahead is named before a charge, and the stays that it dated are listed afterwards', async ({
  server,
  site,
  open,
}) => {
  const { manager, park } = site;
  const stay = await park('A1', 218);
  server.clock.advance(9 * MINUTE_MS);
  const before = await open(manager);
  await expect(shown(before, 'running-fees')).toHaveText('$45.00');
  await expect(words(before, "server's clock")).toHaveCount(0);

  server.clock.advance(365 * DAY_MS);
  const { token } = await server.as().post('/auth/login', { email: manager.email, password: PASSWORD });
  const warning = new RegExp(
    `The server's clock says .* ${new Date(server.clock.now()).getUTCFullYear()}, .* but this device`,
  );
  const ahead = await open(server.as(token));
  await expect(words(ahead, warning)).toBeVisible();
  await inspect(ahead, 'clock-dashboard');
  await ahead.goto(`assignments/${stay.id}/release`);
  await expect(words(ahead, warning)).toContainText('do not charge it yet');
  await expect(words(ahead, warning)).toBeInViewport();
  await look(ahead, 'clock-release');
  await server.as(token).post(`/assignments/${stay.id}/release`);

  server.clock.set(Date.now());
  const after = await open(server.as(token));
  await expect(row(after, '1 stay is dated in the future')).toBeVisible();
  await look(after, 'future-notice');
  await row(after, '1 stay is dated in the future').click();
  await expectTitle(after, 'Dated in the future');
  await inspect(after, 'future-stays');
  await row(after, /A1.*Main.*Apex Motors.*In the future/).click();
  await expect(after).toHaveURL(new RegExp(`/assignments/${stay.id}$`));
  await expect(row(after, 'Put right')).toBeVisible();
});

const embeddedTest = test.extend({ serverEnv: { DATABASE_URL: undefined } });

embeddedTest(
  "the Admin's dashboard shows the last good backup and one that failed, and a full disk is named",
  async ({ server, site: { admin }, open }) => {
    const folder = path.join(server.dataDir, 'backups');
    server.clock.advance(MINUTE_MS);
    await expect.poll(async () => (await admin.get('/backups')).lastGood).not.toBeNull();
    const [good] = await readdir(folder);
    await rm(folder, { recursive: true });
    await writeFile(folder, 'A file in the way');
    server.clock.advance(DAY_MS);
    await expect.poll(async () => (await admin.get('/backups')).failures).toHaveLength(1);

    const page = await open(admin);
    await expect(shown(page, 'backups')).toContainText(
      new RegExp(`Last good backup${good}.*yesterday.*Backup failed.*today`),
    );
    await shown(page, 'backups').scrollIntoViewIfNeeded();
    await inspect(page, 'backups');

    // The server runs in this process, so its database now finds no room for any write.
    const { writeSync } = fs;
    fs.writeSync = (descriptor, ...rest) => {
      if (!fs.readlinkSync(`/proc/self/fd/${descriptor}`).startsWith(server.dataDir))
        return writeSync(descriptor, ...rest);
      throw Object.assign(new Error('ENOSPC'), { code: 'ENOSPC' });
    };
    try {
      expect(await admin.outcome('POST', '/lots', { name: 'Annex', rows: 1, cols: 1 })).toBe('503 unavailable');
      await page.reload();
      await expect(shown(page, 'fault-banner')).toContainText('disk is full');
      await expect(page.getByText('Offline')).toHaveCount(0);
      await look(page, 'full-disk');
    } finally {
      fs.writeSync = writeSync;
    }
  },
);
