import { closeApp, expectScreen, press, signInAs, startApp } from './support/app';
import { expect, it } from '@jest/globals';
import { DAY_MS, HOUR_MS } from '@lotkeeper/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { network } from './support/network';
import { openLink, phone, trueNow } from './support/phone';
import { callAs, invite, newMember, newSpaces, park, PASSWORD } from './support/site';

const keychainEntry = () => phone.keychain.get('lotkeeper.session');
const keychainToken = () => JSON.parse(keychainEntry().value).state.session?.token;
const plainStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** Signs in a Dealer who owes 45.00, and waits until the car is in the offline cache. */
async function dealerWithCachedCar() {
  const [dealer, [space]] = await Promise.all([newMember('dealer'), newSpaces()]);
  const car = await park(dealer, space, trueNow() - 218 * HOUR_MS);
  await signInAs(dealer);
  await waitFor(async () => expect(await plainStorage()).toContain(car.id));
  return { dealer, car };
}

it('keeps the token in the secure store alone, and leaves nothing after sign-out', async () => {
  const { dealer, car } = await dealerWithCachedCar();
  expect((await callAs(keychainToken())('GET', '/me')).member.id).toBe(dealer.id);
  expect(keychainEntry().keychainAccessible).toBe(AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  expect(await plainStorage()).not.toContain(keychainToken());

  openLink('lotkeeper://settings');
  await press('Sign out');
  await expectScreen('SignIn');
  expect(keychainToken()).toBeUndefined();
  expect(await plainStorage()).not.toContain(car.id);
});

it('starts offline signed in, with the right fee on a wrong clock, and recovers by itself', async () => {
  phone.clockAheadMs = 3 * DAY_MS;
  const { car } = await dealerWithCachedCar();
  closeApp();
  network.up = false;
  phone.launchUrl = `lotkeeper://spaces/${car.spaceId}`;
  startApp();
  await screen.findByTestId('offline-banner');
  expect(await screen.findByTestId('fee-amount')).toHaveTextContent(/45.00/);
  expect(screen.getByTestId('time-on-lot')).toHaveTextContent(/^9 d 2 h/);
  expect(screen.getByTestId('fee-check')).toHaveTextContent(/^Estimate/);

  network.up = true;
  await waitFor(() => expect(screen.getByTestId('fee-check')).toHaveTextContent(/^Confirmed/));
  expect(screen.queryByTestId('offline-banner')).not.toBeOnTheScreen();
});

it.each(['closed', 'open'])('sets a password from a link, with the app %s', async (state) => {
  const { id, linkToken } = await invite('manager');
  const link = `lotkeeper://set-password?token=${linkToken}`;
  if (state === 'closed') phone.launchUrl = link;
  startApp();
  if (state === 'open') {
    await expectScreen('SignIn');
    openLink(link);
  }
  await expectScreen('SetPassword');
  fireEvent.changeText(screen.getByLabelText(/^(new )?password$/i), PASSWORD);
  await press('Set password');
  await expectScreen('Dashboard');
  expect((await callAs(keychainToken())('GET', '/me')).member.id).toBe(id);
});
