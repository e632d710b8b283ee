import { expectScreen, press, signInAs } from './support/app';
import { expect, it } from '@jest/globals';
import { HOUR_MS } from '@lotkeeper/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { openLink } from './support/phone';
import { asAdmin, demoMember, newSpaces, park } from './support/site';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const expectFees = (figures) => waitFor(() => expect(screen.getByTestId('effect-fee')).toHaveTextContent(figures));
const newDealer = () => asAdmin('POST', '/dealers', { name: `A ${randomUUID()}` });

async function adminWithStay() {
  const [dealer, spaces] = [await newDealer(), await newSpaces()];
  const stay = await park(dealer, spaces[0], Date.now() - 218 * HOUR_MS);
  await signInAs(await demoMember('admin'));
  return stay;
}

async function save(label, next) {
  await type('Reason', 'From the gate log');
  await press(label);
  await expectScreen(next);
}

async function choose(mistake, form) {
  await press('Put right');
  await expectScreen('PutRight');
  await press(mistake);
  await expectScreen(form);
}

it('puts a stay right from its page, one mistake after another', async () => {
  const { id } = await adminWithStay();
  await asAdmin('POST', `/assignments/${id}/release`);
  openLink(`lotkeeper://assignments/${id}`);

  await choose(/^Released or sold/, 'Reopen');
  await save('Reopen the stay', 'Space');

  await choose(/^Wrong terms/, 'CorrectTerms');
  await type('Included days', '6');
  await expectFees(/45.00.*60.00/);
  await save('Correct the terms', 'Space');

  await choose(/^Wrong space/, 'CorrectSpace');
  await press(/^Where it was all along/);
  await press('A3');
  await save('Correct the space', 'Space');

  await choose(/^Stock number/, 'CarDetails');
  await type('Stock number (optional)', '0042');
  await press('Save');
  await expectScreen('Space');

  await choose(/^Days billed before/, 'CorrectBilled');
  await press(/already billed/, 'checkbox');
  await save('Correct the billed days', 'Space');

  await choose(/^It never happened/, 'Void');
  await save('Void the stay', 'Assignment');
  expect(await asAdmin('GET', `/assignments/${id}`)).toMatchObject({
    ...{ spaceLabel: 'A3', stockNumber: '0042', terms: { includedDays: 6 } },
    ...{ billedThrough: expect.any(String), voidedAt: expect.any(String) },
  });
  await press('Enter again');
  await expectScreen('Assign');
  expect(screen.getByLabelText('Stock number (optional)')).toHaveDisplayValue('0042');
});

it("applies a lot's new terms to its parked cars, and gives a car to its right dealer", async () => {
  const right = await newDealer();
  const { lotId, spaceId, terms } = await adminWithStay();
  await asAdmin('PATCH', `/lots/${lotId}`, { terms: { ...terms, rate: '10.00' } });
  openLink(`lotkeeper://correct-many/terms?lotId=${lotId}`);
  await expectFees(/45.00.*30.00/);
  await save('Apply to 1 car', 'Dashboard');

  openLink(`lotkeeper://spaces/${spaceId}`);
  await choose(/^Wrong dealer/, 'CorrectDealer');
  await press(/^Right dealer/);
  await type('Search', right.name);
  await press(right.name);
  await save('Correct the dealer', 'Space');
  expect((await asAdmin('GET', `/spaces/${spaceId}`)).assignment).toMatchObject({ dealerId: right.id, due: '30.00' });

  await choose(/^Wrong arrival/, 'CorrectTimes');
  expect(screen.getByRole('button', { name: 'Correct the time' })).toBeDisabled();
});
