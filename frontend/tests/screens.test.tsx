import { expectScreen, signInAs, startApp } from './support/app';
import { expect, it } from '@jest/globals';
import { linking } from '../app/routes';
import { network } from './support/network';
import { openLink } from './support/phone';
import { demoMember } from './support/site';

const { Tabs, ...stacked } = linking.config.screens.Member.screens;
const PATHS = { ...Tabs.screens, ...stacked };

const EVERYONE = ['Map', 'Scan', 'Vehicles', 'Space', 'Assignment', 'CheckIn', 'Vehicle', 'MarkSold', 'Settings'];
const SCREENS = {
  harbor: [...EVERYONE, 'OwnFinance'],
  manager: [...EVERYONE, 'Requests', 'Finance', 'Assign', 'CorrectArrival', 'Move', 'Release', 'Waive', 'Settle'],
};
// The rest are the Admin's, so a new screen is opened without being listed here.
SCREENS.admin = Object.keys(PATHS).filter((name) => ![...SCREENS.harbor, ...SCREENS.manager].includes(name));

async function linksToDemoScreens() {
  const { call } = await demoMember('harbor');
  const [running] = (await call('GET', '/assignments?status=active&sort=fee')).items;
  const [ended] = (await call('GET', '/assignments?status=ended')).items;
  const ids = {
    spaces: running.spaceId,
    assignments: running.id,
    vehicles: running.vehicle.id,
    lots: running.lotId,
    dealers: running.dealerId,
    users: running.dealerId,
  };
  return (name) => {
    const idOf = (resource) => (name === 'Assignment' ? ended.id : ids[resource]);
    return `lotkeeper://${PATHS[name].replace(/(\w+)\/:\w+/, (_, resource) => `${resource}/${idOf(resource)}`)}`;
  };
}

it.each(Object.keys(SCREENS))('opens and loads every screen of %s@example.com', async (member) => {
  const linkTo = await linksToDemoScreens();
  await signInAs(await demoMember(member));
  for (const name of SCREENS[member]) {
    openLink(linkTo(name));
    await expectScreen(name);
  }
  expect(network.calls.filter(({ status }) => status >= 400)).toEqual([]);
});

it.each(['ForgotPassword', 'SignUp'])('opens %s before sign-in', async (name) => {
  startApp();
  await expectScreen('SignIn');
  openLink(`lotkeeper://${linking.config.screens[name]}`);
  await expectScreen(name);
});
