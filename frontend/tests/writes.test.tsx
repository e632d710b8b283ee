import { expectScreen, press, signInAs } from './support/app';
import { expect, it } from '@jest/globals';
import { HOUR_MS } from '@lotkeeper/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { network } from './support/network';
import { openLink, trueNow } from './support/phone';
import { asAdmin, newMember, newSpaces, park } from './support/site';

async function payWithLostReplies(repliesToLose) {
  const [manager, dealer, [space]] = await Promise.all([newMember('manager'), newMember('dealer'), newSpaces()]);
  await park(dealer, space, trueNow() - 218 * HOUR_MS);
  await signInAs(manager);
  openLink(`lotkeeper://dealers/${dealer.id}/settle`);
  await expectScreen('Settle');
  fireEvent.changeText(screen.getByLabelText('Amount received'), '10');
  Object.assign(network, { repliesToLose });
  await press(/^Record payment/);
  await screen.findByText(/Not confirmed yet/);
  return { manager, owed: async () => (await asAdmin('GET', `/balances?dealerId=${dealer.id}`)).total };
}

it('sends a payment again until a reply comes, and records it once', async () => {
  const { owed } = await payWithLostReplies(2);
  expect(await screen.findByTestId('toast')).toHaveTextContent(/Payment recorded.*35\.00/);
  expect(network.calls.filter(({ route }) => route === 'POST /settlements')).toHaveLength(3);
  expect(await owed()).toBe('35.00');
});

it('never calls a payment failed when the sign-in ends before it is confirmed', async () => {
  const { manager, owed } = await payWithLostReplies(Infinity);
  await asAdmin('PATCH', `/members/${manager.id}`, { active: false });
  network.repliesToLose = 0;
  expect(await screen.findByTestId('failure')).toHaveTextContent(/^The payment: .*Check whether it was saved/);
  await expectScreen('SignIn');
  expect(screen.queryByTestId('unconfirmed')).not.toBeOnTheScreen();
  expect(await owed()).toBe('35.00');
});
