import { expectScreen, press, signInAs } from './support/app';
import { expect, it } from '@jest/globals';
import { MINUTE_MS } from '@lotkeeper/core';
import { screen } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { openLink, phone } from './support/phone';
import { asAdmin, demoMember } from './support/site';

it.each([
  ['manager', 9, 0],
  ['manager', 11, 1],
  ['admin', -11, 1],
  ['volt', 11, 0],
])('%s, on a phone that is %i minutes ahead, gets %i warning of the clock', async (name, minutes, warnings) => {
  phone.clockAheadMs = minutes * MINUTE_MS;
  await signInAs(await demoMember(name));
  expect(screen.queryAllByText(/The server's clock says/)).toHaveLength(warnings);
});

it('shows an Admin the backups, and leads from a stay that is dated in the future to its page', async () => {
  await signInAs(await demoMember('admin'));
  await screen.findByText('Last good backup');
  openLink('lotkeeper://future-stays');
  await expectScreen('FutureStays');
  await screen.findByText('No stay is dated in the future');

  // No request can date a stay so, and this server's clock is the real one.
  const [stay] = (await asAdmin('GET', '/assignments?status=ended')).items;
  queryClient.setQueriesData({ queryKey: ['/assignments/future'] }, [{ ...stay, endedAt: '2099-06-15T12:00:00.000Z' }]);
  await press(/Jun 2099/);
  await expectScreen('Assignment', { id: stay.id });
});
