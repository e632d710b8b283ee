import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DAY_MS } from '@lotkeeper/core';
import { simpleParser } from 'mailparser';
import { expect, test } from 'vitest';
import { useDatabase } from '../support/database';
import { PASSWORD, tokenIn } from '../support/furnish';
import { smtpError } from './smtp';
import { siteWithSmtp } from './support';

const database = useDatabase();

const NAME = 'Zoë <b>& Søn</b>';
const INVITE = { email: 'new@example.com', role: 'dealer', displayName: NAME };

test('an invitation and a reset wait for no mail server, arrive with mail off, and their links are not stored', async () => {
  const { admin, visitor, dealer, smtp, sendMail } = await siteWithSmtp(database, { env: { PUBLIC_URL: undefined } });
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  smtp.onRecipient = () => answered;
  await dealer.patch('/me', { mailOn: false });
  await admin.post('/members', INVITE);
  await visitor.post('/auth/reset', { email: dealer.email });
  await expect
    .poll(() => admin.all('/mails?status=waiting'))
    .toMatchObject([{ to: dealer.email }, { to: INVITE.email }]);
  const stored = JSON.stringify(await database.contents());
  answer();
  await sendMail();

  expect(await admin.all('/mails?status=waiting')).toEqual([]);
  expect(smtp.received).toHaveLength(2);
  expect(smtp.received.find(({ to }) => to === INVITE.email).text).toContain(NAME);
  for (const { text, html } of smtp.received) {
    expect(tokenIn(html)).toBe(tokenIn(text));
    expect(stored).not.toContain(tokenIn(text));
    await visitor.post('/auth/set-password', { token: tokenIn(text), password: PASSWORD });
  }
});

test('one that fails is not tried again, and a refusal that quotes the link leaks it nowhere', async () => {
  const { admin, smtp, sendMail, latestMail, mailAt, logLines } = await siteWithSmtp(database);
  smtp.onMail = ({ text }) => Promise.reject(smtpError(451, `Suspect link ${/^http\S+/m.exec(text)[0]}`));
  const { inviteUrl } = await admin.post('/members', INVITE);
  await sendMail();
  await mailAt('06 10:00');

  const mail = await latestMail();
  expect(mail).toMatchObject({ status: 'failed', error: expect.stringContaining('Suspect link'), canRetry: false });
  expect(await admin.outcome('POST', `/mails/${mail.id}/retry`)).toBe('409 state_changed');
  expect(smtp.asked).toEqual([INVITE.email]);
  expect(logLines.join()).toContain('Suspect link');
  expect(mail.error + logLines.join()).not.toContain(tokenIn(inviteUrl));
});

test('with no mail server the file holds a link that works as it stands, and is cleared after 30 days', async () => {
  const site = await siteWithSmtp(database, { env: { SMTP_URL: undefined } });
  const outbox = path.join(site.settings.dataDir, 'outbox');
  site.clock.advance(2 * DAY_MS);
  const { inviteUrl } = await site.admin.post('/members', INVITE);

  const newest = readdirSync(outbox).sort().at(-1);
  const file = readFileSync(path.join(outbox, newest), 'utf8');
  expect([...new Set(file.match(/http[^\s"]+/g))]).toEqual([inviteUrl]);
  const { text, html } = await simpleParser(file);
  expect([text.includes(NAME), text.includes(inviteUrl), html.includes(inviteUrl)]).toEqual([true, true, true]);
  expect((await site.latestMail()).status).toBe('filed');

  writeFileSync(path.join(outbox, '1 of my own.eml'), '');
  site.clock.advance(29 * DAY_MS);
  await site.runJobs();
  expect(readdirSync(outbox).sort()).toEqual(['1 of my own.eml', newest]);
});
