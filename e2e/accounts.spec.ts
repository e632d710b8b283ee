import { DAY_MS } from '@lotkeeper/core';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { outboxOf, testWithSmtp } from './support/mail';
import { button, choose, field, fill, look, openTab, pick, press, screen, shown } from './support/screen';
import { PASSWORD } from '../backend/tests/support/furnish';
import { expectAlert, expectTitle, pressInDialog, row, signIn, toast, TOYOTA, words } from './support/steps';
import { loseNextReply } from './support/writes';

const DEAD_LINK = 'This link no longer works';

async function setPassword(page, password = PASSWORD) {
  await fill(page, { 'New password': password });
  await press(page, 'Set password');
}

test('a forgotten password is reset by a link from the outbox, which works once, also if the reply is lost', async ({
  server,
  site,
  open,
}) => {
  const page = await open(null, 'forgot-password');
  await fill(page, { 'E-mail': site.dealer.email });
  await press(page, 'Send reset link');
  const resetLink = async () => (await outboxOf(server)).find(({ subject }) => subject.startsWith('Reset'))?.link;
  await expect.poll(resetLink).toBeTruthy();
  await press(page, 'Back to sign in');
  await expectTitle(page, 'Sign in');

  const link = await resetLink();
  await page.goto(link);
  await page.reload();
  await setPassword(page, 'short');
  await expectAlert(page, '8 characters');
  await look(page, 'set-password');
  (await loseNextReply(page)).mend();
  await setPassword(page, 'a brand new password');
  await expectTitle(page, 'Time on lot');
  await expect(page).not.toHaveURL(/token/);

  const later = await open(null, link);
  await expectTitle(later, DEAD_LINK);
  await expect(field(later, 'New password')).toBeHidden();
  await look(later, 'used-link');
  await press(later, 'Ask for a new link');
  await expectTitle(later, 'Reset password');
  await press(later, 'Back to sign in');
  await signIn(later, site.dealer.email);
  await expectAlert(later, 'Wrong e-mail or password');
  await look(later, 'wrong-password');
  await signIn(later, site.dealer.email, 'a brand new password');
  await expectTitle(later, 'Time on lot');
});

testWithSmtp('an invitation arrives by SMTP, and a new link voids the old one', async ({ site, smtp, open }) => {
  const linksSent = () => smtp.received.filter(({ to }) => to === 'desk@example.com').map(({ link }) => link);
  const admin = await open(site.admin, 'users');
  await press(admin, 'Invite');
  await choose(admin, 'Manager');
  await fill(admin, { 'E-mail': site.dealer.email });
  await press(admin, 'Send invitation');
  await expectAlert(admin, 'This address already has an account');
  await fill(admin, { 'E-mail': ' Desk@Example.com', 'Name (optional)': 'Front desk' });
  await press(admin, 'Send invitation');
  await expect.poll(linksSent).toEqual([await shown(admin, 'invite-link').innerText()]);
  await look(admin, 'invited');

  await press(admin, 'Back');
  await expect(row(admin, 'Front desk')).toContainText('Manager · desk@example.comInvited');
  await look(admin, 'users');
  await row(admin, 'Front desk').click();
  await press(admin, 'New invite link');
  await expect.poll(linksSent).toHaveLength(2);
  const [voided, link] = linksSent();
  await expect(shown(admin, 'invite-link')).toHaveText(link);
  await look(admin, 'new-link');

  const invitee = await open(null, voided);
  await expectTitle(invitee, DEAD_LINK);

  // No app is installed here, so only the address that the browser is given can be checked.
  await invitee.goto(link);
  await invitee.evaluate(() => (window.open = (address) => void (window.handedOver = address)));
  await press(invitee, 'Open in app');
  expect(await invitee.evaluate(() => window.handedOver)).toBe(`lotkeeper://set-password${new URL(link).search}`);
  await setPassword(invitee);
  await openTab(invitee, 'Requests');
  await expectTitle(invitee, 'Requests');
});

test('an invitation survives a lost reply, a wrong address and its expiry', async ({ server, site, open }) => {
  const page = await open(site.admin, 'invite');
  await fill(page, { 'E-mail': 'bob@gmail', 'Name (optional)': 'apex motors' });
  await expectAlert(page, 'Apex Motors is already a dealer');
  await press(page, 'Send invitation');
  await expectAlert(page, 'needs a dot');
  await pick(page, 'Works for', 'Apex Motors');
  await fill(page, { 'E-mail': 'bob@bücher.exmaple', 'Name (optional)': 'Sales desk' });
  (await loseNextReply(page)).mend();
  await press(page, 'Send invitation');
  await expect(words(page, 'The reply with the link was lost')).toBeVisible();
  await press(page, 'New invite link');
  const wrongLink = await shown(page, 'invite-link').innerText();
  await expect(screen(page)).toContainText(/no mail server/i);
  await inspect(page, 'invite-without-mail');

  await page.goto('users');
  await row(page, 'Dealer · Apex Motors · bob@').click();
  await fill(page, { 'E-mail': 'bob@bücher.example' });
  await press(page, 'Save');
  await expect(words(page, 'Needs a new link')).toBeVisible();
  await expectTitle(await open(null, wrongLink), DEAD_LINK);
  await press(page, 'New invite link');
  await expect(shown(page, 'invite-link')).toBeVisible();
  await inspect(page, 'user');

  server.clock.advance(7 * DAY_MS);
  await fill(page, { Name: 'Sales' });
  await press(page, 'Save');
  await expect(words(page, 'Invitation expired')).toBeVisible();
  await expect(shown(page, 'invite-link')).toBeHidden();
});

test("a link opened on a signed-in device signs in as the link's owner", async ({ site, open }) => {
  const { inviteUrl } = await site.admin.post('/members', { email: 'new@example.com', role: 'dealer' });
  const page = await open(site.admin, inviteUrl);
  await expect(words(page, 'This device is signed in as admin@example.com')).toBeVisible();
  await press(page, 'Cancel');
  await expectTitle(page, 'Dashboard');

  await page.goto(inviteUrl);
  await setPassword(page);
  await expect(words(page, 'You have no spaces')).toBeVisible();
  await page.reload();
  await expect(words(page, 'You have no spaces')).toBeVisible();
});

test('an Admin changes a role, deactivates and reactivates, but not themselves', async ({ site, open }) => {
  const admin = await open(site.admin, `users/${site.admin.id}`);
  await choose(admin, 'Manager');
  await expect(button(admin, 'Deactivate')).toBeHidden();
  await press(admin, 'Change role');
  await pressInDialog(admin, 'Change role');
  await expectAlert(admin, 'This is the only Admin who can sign in');

  await admin.goto('users');
  await row(admin, 'Bay Autos').click();
  await choose(admin, 'Manager');
  await press(admin, 'Change role');
  await pressInDialog(admin, 'Change role');
  await expect(toast(admin)).toHaveText('The role is changed');
  const member = await open(site.rival);
  await openTab(member, 'Requests');
  await expect(words(member, 'No requests waiting')).toBeVisible();

  await press(admin, 'Deactivate');
  await look(admin, 'deactivate');
  await pressInDialog(admin, 'Deactivate');
  await expect(words(admin, 'Deactivated')).toBeVisible();
  await look(admin, 'deactivated');
  await member.reload();
  await expectTitle(member, 'Sign in');
  await expectAlert(member, 'Your account was deactivated');
  await signIn(member, site.rival.email);
  await expect(shown(member, 'problem')).toContainText('Your account was deactivated');

  await press(admin, 'Reactivate');
  await expect(words(admin, 'Deactivated')).toBeHidden();
  await signIn(member, site.rival.email);
  await expect(member.getByRole('tab', { name: 'Requests' })).toBeVisible();
});

test('a link is followed after signing in, and signing out leaves nothing behind', async ({ site, open }) => {
  const { id } = await site.park('A2', 218);
  await site.dealer.post('/vehicles', { vin: TOYOTA, assignmentId: id });
  const page = await open(null, `spaces/${site.spaces.A2}`);
  await signIn(page, site.dealer.email);
  await expect(shown(page, 'fee-amount')).toHaveText('$45.00');
  await page.reload();
  await expect(shown(page, 'fee-amount')).toHaveText('$45.00');

  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
  await expect.poll(stored).toContain(TOYOTA);
  const { token } = await page.evaluate(() => JSON.parse(localStorage['lotkeeper.session']).state.session);
  await press(page, 'Back');
  await press(page, 'Settings');
  await press(page, 'Sign out');
  await expectTitle(page, 'Sign in');
  await expect(page).toHaveURL(/\/app\/sign-in$/);
  await expect.poll(stored).not.toMatch(new RegExp(`${TOYOTA}|apex|${token}`, 'i'));
  const statusWithOldToken = async () =>
    (await page.request.get('/me', { headers: { Authorization: `Bearer ${token}` } })).status();
  await expect.poll(statusWithOldToken).toBe(401);

  await signIn(page, site.rival.email);
  await expect(words(page, 'You have no spaces')).toBeVisible();
  await expect(screen(page)).not.toContainText('45.00');
});
