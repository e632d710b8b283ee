import { closeApp, expectScreen, press, signInAs, startApp } from './support/app';
import { beforeEach, expect, it, jest } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { queryClient } from '@/api/queryClient';
import { pushService } from '@/services/pushService';
import { network } from './support/network';
import { centre, tapNotification } from './support/notificationCentre';
import { leaveAndReturn, openLink } from './support/phone';
import { asAdmin, demoMember, newSpaces } from './support/site';

const pending = async () => (await asAdmin('GET', '/requests?status=pending')).items;

async function requestA2() {
  const [dealer, spaces] = await Promise.all([demoMember('volt'), newSpaces()]);
  await dealer.call('POST', '/requests', { spaceId: spaces[1].id });
}

const expectSavedToken = (pushToken) =>
  waitFor(() => expect(network.calls).toContainEqual({ route: 'PATCH /me', body: { pushToken }, status: 200 }));

async function notifiedManager() {
  await signInAs(await demoMember('manager'));
  await expectSavedToken(expect.any(String));
  await requestA2();
  leaveAndReturn();
  await waitFor(() => expect(centre.delivered).toHaveLength(1));
  return centre.delivered[0];
}

beforeEach(async () => {
  for (const { id } of await pending()) await asAdmin('POST', `/requests/${id}/reject`);
});

it('registers with one lasting token, or with null where notifications are denied', async () => {
  const token = await pushService.register();
  expect(token).toMatch(/^local:[\da-f-]{36}$/);
  expect(await pushService.register()).toBe(token);
  Object.assign(centre, { granted: false, userAllows: false });
  expect(await pushService.register()).toBeNull();
});

it('tells its receivers of a request until they unsubscribe', async () => {
  const receiver = jest.fn();
  const unsubscribe = pushService.onReceive(receiver);
  await pushService.requestCreated({ title: 'One', body: '' });
  unsubscribe();
  await pushService.requestCreated({ title: 'Two', body: '' });
  expect(receiver).toHaveBeenCalledTimes(1);
});

it('announces only the new request, and a tap opens Requests from any screen', async () => {
  await requestA2();
  const notification = await notifiedManager();
  expect(notification.title).not.toMatch(/\d/);
  expect(notification.body).toMatch(/Volt Electric Cars.*A2/);
  expect(notification.channelId).toBe(Platform.select({ android: 'lotkeeper' }));
  openLink('lotkeeper://settings');
  await expectScreen('Settings');
  tapNotification(notification);
  await expectScreen('Requests');
  expect(await screen.findAllByTestId('request-card')).toHaveLength(2);
});

it('asks for the map on a push, without waiting for the poll', async () => {
  await signInAs(await demoMember('manager'));
  openLink('lotkeeper://map');
  await expectScreen('Map');
  void pushService.requestCreated({ title: 'New space request', body: '' });
  expect(queryClient.isFetching({ queryKey: ['map'] })).toBe(1);
  await expectScreen('Map');
});

it('starts at Requests from a tap with the app closed', async () => {
  const notification = await notifiedManager();
  closeApp();
  tapNotification(notification);
  startApp();
  await expectScreen('Requests');
});

it('saves no token where notifications are denied, and counts requests on the tab', async () => {
  centre.userAllows = false;
  await signInAs(await demoMember('manager'));
  await expectSavedToken(null);
  await requestA2();
  leaveAndReturn();
  expect(await screen.findByTestId('tab-count')).toHaveTextContent('1');
});

it("sends a Dealer's request from the sheet", async () => {
  const [space] = await newSpaces();
  await signInAs(await demoMember('volt'));
  openLink(`lotkeeper://spaces/${space.id}`);
  await press(/^Request/);
  await press(/^Send/);
  await expectScreen('Map');
  expect(await pending()).toMatchObject([{ spaceId: space.id }]);
});
