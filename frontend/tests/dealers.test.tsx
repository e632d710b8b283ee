import { expectScreen, press, signInAs, startApp } from './support/app';
import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { network } from './support/network';
import { openLink } from './support/phone';
import { asAdmin, demoMember, newMember } from './support/site';

async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) fireEvent.changeText(await screen.findByLabelText(label), text);
}

it('adds a dealer, gives it an address and terms, and lists it', async () => {
  const name = `Corner ${randomUUID().slice(0, 8)}`;
  await signInAs(await demoMember('admin'));
  openLink('lotkeeper://dealers');
  await expectScreen('Dealers');
  await press('Add dealer');
  await fill({ 'Dealer name': name });
  await press('Add dealer');
  await expectScreen('Dealer');

  await press('People and terms', 'radio');
  await screen.findByText(/No mail reaches this dealer/);
  await press(/^Name and e-mail/);
  await fill({ 'E-mail (optional)': 'Office@Example.com' });
  await press('Save');
  await expectScreen('Dealer');
  await press(/^Own terms/);
  await fill({ 'Included days': '3', 'Grace hours': '0', 'Rate per started day (USD)': '9,5' });
  await press('Save terms');
  await screen.findByText('The terms are saved');
  expect((await asAdmin('GET', `/dealers?q=${name}`)).items).toMatchObject([
    { email: 'office@example.com', terms: { includedDays: 3, graceHours: 0, rate: '9.50' } },
  ]);

  await press('Back');
  await expectScreen('Dealer');
  await press('Back');
  await fill({ 'Search dealers': name });
  await screen.findByText('0 cars parked · own terms');
});

it('sends only what was changed of the organisation, with what was seen', async () => {
  await signInAs(await demoMember('admin'));
  const { details } = (await asAdmin('GET', '/me')).organisation;
  // The other platform's run may have been on the same server.
  const address = `1 Dock Road, ${randomUUID()}`;
  openLink('lotkeeper://organisation');
  await fill({ 'Address and how to pay': address });
  await press('Save');
  await screen.findByText('The organisation is saved');
  expect(network.calls.filter(({ route }) => route === 'PATCH /organisation').map(({ body }) => body)).toEqual([
    { details: address, expected: { details } },
  ]);
});

it('shows no password form for a used link', async () => {
  const { linkToken } = await newMember('manager');
  startApp();
  await expectScreen('SignIn');
  openLink(`lotkeeper://set-password?token=${linkToken}`);
  await screen.findByText('This link no longer works');
  expect(screen.queryByLabelText('New password')).toBeNull();
});
