import { closeScreens, expectScreen, signInAs, startApp } from './support/app';
import { expect, it } from '@jest/globals';
import { screenAddress } from '../../scripts/lib/screen-address';
import { adminScreens } from '../app/admin/screens';
import { commonScreens } from '../app/common/screens';
import { managerScreens } from '../app/manager/screens';
import { linking } from '../app/routes';
import { network } from './support/network';
import { openLink } from './support/phone';
import { demoMember } from './support/site';

const { Tabs, ...stacked } = linking.config.screens.Member.screens;
const PATHS = { ...Tabs.screens, ...stacked };

// Read from the app's own lists, so a new screen is opened without being named here.
const SCREENS = {
  harbor: ['Map', 'Scan', 'Vehicles', 'OwnFinance', ...Object.keys(commonScreens)],
  manager: ['Map', 'Scan', 'Requests', 'Vehicles', ...Object.keys({ ...commonScreens, ...managerScreens })],
  admin: Object.keys(adminScreens),
};

it('has a screen for every address', () => {
  expect(new Set(['Dashboard', ...Object.values(SCREENS).flat()])).toEqual(new Set(Object.keys(PATHS)));
});

async function linksToDemoScreens() {
  const { call } = await demoMember('harbor');
  const [running] = (await call('GET', '/assignments?status=active&sort=fee')).items;
  const [ended] = (await call('GET', '/assignments?status=ended')).items;
  const ids = {
    spaces: running.spaceId,
    assignments: running.id,
    ended: ended.id,
    vehicles: running.vehicle.id,
    lots: running.lotId,
    dealers: running.dealerId,
    users: running.dealerId,
    statements: (await call('GET', '/statements')).items[0].id,
    'correct-many': 'terms',
  };
  return (name) => `lotkeeper://${screenAddress(name, PATHS[name], ids)}`;
}

it.each(Object.keys(SCREENS))('opens and loads every screen of %s@example.com', async (member) => {
  const linkTo = await linksToDemoScreens();
  await signInAs(await demoMember(member));
  for (const name of SCREENS[member]) {
    openLink(linkTo(name));
    await expectScreen(name);
    // Each look at the app walks every screen that is open.
    if (name in stacked) closeScreens();
  }
  expect(network.calls.filter(({ status }) => status >= 400)).toEqual([]);
});

it.each(['ForgotPassword', 'SignUp'])('opens %s before sign-in', async (name) => {
  startApp();
  await expectScreen('SignIn');
  openLink(`lotkeeper://${linking.config.screens[name]}`);
  await expectScreen(name);
});
