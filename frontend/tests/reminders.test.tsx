import { closeApp, expectScreen, press, signInAs, startApp } from './support/app';
import { describe, expect, it } from '@jest/globals';
import { DAY_MS, HOUR_MS, toInstant } from '@lotkeeper/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { network } from './support/network';
import { centre, tapNotification } from './support/notificationCentre';
import { leaveAndReturn, openLink, phone, trueNow } from './support/phone';
import { asAdmin, newMember, newSpaces, park } from './support/site';

const REMINDED_AT_HOURS = [168, 192, 214];
const CLOCK_ERROR_MS = 10_000;

async function dealerWithCar(parkedForMs = DAY_MS) {
  const [dealer, spaces] = await Promise.all([newMember('dealer'), newSpaces()]);
  const arrivedMs = trueNow() - parkedForMs;
  return { dealer, spaces, arrivedMs, car: await park(dealer, spaces[0], arrivedMs) };
}

const expectReminders = (count) => waitFor(() => expect(centre.scheduled).toHaveLength(count));

async function remindedDealer() {
  const site = await dealerWithCar();
  await signInAs(site.dealer);
  await expectReminders(3);
  return site;
}

/** `arrivedMs` is by the phone's clock. */
const expectRemindersFor = (arrivedMs) =>
  waitFor(() => {
    const errorsMs = REMINDED_AT_HOURS.map((hours, at) => centre.scheduled[at].atMs - (arrivedMs + hours * HOUR_MS));
    expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThan(CLOCK_ERROR_MS);
  });

async function openSettings() {
  openLink('lotkeeper://settings');
  await expectScreen('Settings');
}

it('asks once, and schedules the three moments with the space and the amount to come', async () => {
  const { arrivedMs } = await remindedDealer();
  await expectRemindersFor(arrivedMs);
  expect(centre.timesAsked).toBe(1);
  for (const { title, body } of centre.scheduled) {
    expect(title).toMatch(/\bA1\b/);
    expect(body).toMatch(/if it is still there.*45.00/i);
  }
  const channel = Platform.OS === 'android' ? ['lotkeeper'] : [];
  expect([...centre.channels.keys()]).toEqual(channel);
  expect(centre.scheduled.map(({ channelId }) => channelId)).toEqual(Array(3).fill('lotkeeper'));
});

describe('a tap', () => {
  it('opens the assignment', async () => {
    const { car } = await remindedDealer();
    tapNotification(centre.scheduled[0]);
    await expectScreen('Space', { id: car.spaceId });
  });

  it('starts the app at the assignment, and only that once', async () => {
    const { car } = await remindedDealer();
    closeApp();
    tapNotification(centre.scheduled[0]);
    startApp();
    await expectScreen('Space', { id: car.spaceId });
    closeApp();
    startApp();
    await expectScreen('Dashboard');
  });

  it('opens the past stay of a car that left while the app was closed', async () => {
    const { car } = await remindedDealer();
    closeApp();
    await asAdmin('POST', `/assignments/${car.id}/release`);
    tapNotification(centre.scheduled[0]);
    startApp();
    await expectScreen('Assignment', { id: car.id });
    await expectReminders(0);
  });
});

it('follows a new car, a corrected arrival, a move and a release at the next sync', async () => {
  const { dealer, spaces, car, arrivedMs } = await remindedDealer();
  const second = await park(dealer, spaces[1], arrivedMs + 5 * HOUR_MS);
  leaveAndReturn();
  await expectReminders(6);

  await asAdmin('POST', `/assignments/${second.id}/release`);
  await asAdmin('POST', `/assignments/${car.id}/move`, { spaceId: spaces[2].id });
  await asAdmin('PATCH', `/assignments/${car.id}`, { startedAt: toInstant(arrivedMs - DAY_MS), reason: 'Gate log' });
  leaveAndReturn();
  await expectRemindersFor(arrivedMs - DAY_MS);
  expect(centre.scheduled.map(({ title }) => title)).toEqual(Array(3).fill(expect.stringMatching(/\bA3\b/)));
});

it("corrects for the phone's clock, also when it is changed while the app is open", async () => {
  phone.clockAheadMs = 3 * DAY_MS;
  const { arrivedMs } = await remindedDealer();
  await expectRemindersFor(arrivedMs + 3 * DAY_MS);
  phone.clockAheadMs = -2 * HOUR_MS;
  await expectRemindersFor(arrivedMs - 2 * HOUR_MS);
});

describe('is cancelled', () => {
  it('on sign-out, with those already delivered', async () => {
    await remindedDealer();
    centre.delivered.push(centre.scheduled[0]);
    await openSettings();
    await press('Sign out');
    await expectScreen('SignIn');
    await waitFor(() => expect([...centre.scheduled, ...centre.delivered]).toEqual([]));
  });

  it('on a 401', async () => {
    const { dealer } = await remindedDealer();
    await asAdmin('PATCH', `/members/${dealer.id}`, { active: false });
    leaveAndReturn();
    await expectScreen('SignIn');
    await expectReminders(0);
    expect(network.calls.map(({ status }) => status)).toContain(401);
  });

  it('by the toggle in Settings, until it is on again', async () => {
    await remindedDealer();
    await openSettings();
    fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false);
    await expectReminders(0);
    fireEvent(screen.getByLabelText('Notifications'), 'valueChange', true);
    await expectReminders(3);
  });
});

it('warns on the dashboard while notifications are denied, without asking again', async () => {
  centre.userAllows = false;
  await signInAs((await dealerWithCar(170 * HOUR_MS)).dealer);
  expect(await screen.findByTestId('coming-fees')).toHaveTextContent(/A1.*45.00/);
  leaveAndReturn();
  await openSettings();
  expect(centre).toMatchObject({ scheduled: [], timesAsked: 1 });

  await press(/open.*settings/i);
  expect(Linking.openSettings).toHaveBeenCalled();
  centre.granted = true;
  leaveAndReturn();
  await expectReminders(2);
  openLink('lotkeeper://dashboard');
  await expectScreen('Dashboard');
  expect(screen.queryByTestId('coming-fees')).not.toBeOnTheScreen();
});
