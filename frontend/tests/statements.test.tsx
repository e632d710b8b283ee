import { addMonths } from '@lotkeeper/core';
import { screen } from '@testing-library/react-native';
import { expectScreen, press, signInAs } from './support/app';
import { openLink } from './support/phone';
import { asAdmin, newMember } from './support/site';

async function reopenAll() {
  for (let month; (month = (await asAdmin('GET', '/statements/months')).lastClosed);) {
    await asAdmin('POST', '/statements/reopen', { month, reason: 'For a test' });
  }
}
beforeEach(reopenAll);
// Other tests share this server, and date things in the past.
afterEach(reopenAll);

it('reads a draft, closes the month, and shows the statement and what is overdue', async () => {
  const { id: dealerId, name } = await asAdmin('POST', '/dealers', { name: `AAA Cars ${Date.now()}` });
  const date = `${addMonths(new Date().toISOString().slice(0, 7), -4)}-15`;
  await asAdmin('POST', '/charges', { dealerId, amount: '4321.00', reference: 'Old bills', date, opening: true });
  await signInAs(await newMember('manager'));

  openLink('lotkeeper://close-month');
  await press(new RegExp(name));
  await expectScreen('DraftStatement');
  expect(await screen.findByTestId('statement-closing')).toHaveTextContent('$4,321.00');
  await press('Back');
  await expectScreen('CloseMonth');
  await press('Close without sending');
  await press(/^Close \w+ \d{4}$/);
  await expectScreen('Statements');

  openLink(`lotkeeper://statements?dealerId=${dealerId}`);
  await expectScreen('Statements', { dealerId });
  await press(new RegExp(name));
  await expectScreen('Statement');
  expect(await screen.findByTestId('statement-unpaid')).toHaveTextContent('$4,321.00');

  openLink('lotkeeper://ageing');
  await expectScreen('Ageing');
  expect((await screen.findAllByTestId('ageing-row'))[0]).toHaveTextContent(/Over 60 days late\$4,321\.00/);
});
