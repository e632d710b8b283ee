import { expectScreen, press, signInAs } from './support/app';
import { expect, it } from '@jest/globals';
import { DAY_MS, HOUR_MS } from '@lotkeeper/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import { dayDialog, openLink } from './support/phone';
import { asAdmin, demoMember, newMember, newSpaces, park } from './support/site';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function chooseDay(label, timestamp) {
  if (Platform.OS === 'ios') return fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { timestamp } });
  dayDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}`) })));
}

it('records a charge, a dated cheque above the balance, and a refund', async () => {
  const dealer = await newMember('dealer');
  await park(dealer, (await newSpaces())[0], Date.now() - 218 * HOUR_MS);
  await signInAs(await demoMember('manager'));
  openLink(`lotkeeper://finance?dealerId=${dealer.id}`);
  await expectScreen('Finance');

  await press('Charge');
  await expectScreen('Charge');
  type('Amount', '40');
  type('What it is for', 'Tow');
  await press('Record charge of $40.00');
  await expectScreen('Finance');

  await press('Settle');
  await expectScreen('Settle');
  const receivedMs = Date.now() - DAY_MS;
  const { items: closed } = await asAdmin('GET', '/statements');
  const date = format(receivedMs, 'yyyy-MM-dd');
  // On the first of a month, yesterday may be closed.
  const backdated = !closed.some(({ month }) => date.startsWith(month));
  if (backdated) await chooseDay('Date received', receivedMs);
  type('Amount received', '100');
  await press('Keep the other $15.00 as credit');
  await press('Record payment of $85.00 and credit of $15.00');
  await expectScreen('Finance');

  await press('Refund');
  await expectScreen('Refund');
  await press('Record refund of $15.00');
  await expectScreen('Finance');

  expect((await dealer.call('GET', '/ledger')).items).toMatchObject([
    { kind: 'refund', amount: '15.00' },
    { kind: 'other_credit', amount: '15.00' },
    { kind: 'settlement', amount: '85.00', ...(backdated && { date }) },
    { kind: 'other_charge', amount: '40.00', reference: 'Tow' },
  ]);
});
