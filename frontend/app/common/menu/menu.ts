import { CommonActions } from '@react-navigation/native';
import type { IconName } from '@/components/ui/Icon';
import type { MemberRoutes, TabRoutes } from '../../routes';

type PlainRoute = {
  [Name in keyof MemberRoutes]: undefined extends MemberRoutes[Name] ? Name : never;
}[keyof MemberRoutes];

export type MenuItem = { label: string; icon: IconName } & ({ tab: keyof TabRoutes } | { screen: PlainRoute });

export interface MenuGroup {
  label: string;
  icon: IconName;
  items: MenuItem[];
}

/** A role's pages: its tabs, and the office work that a phone keeps in its "More" sheet. */
export interface Menu {
  tabs: MenuItem[];
  groups: MenuGroup[];
}

export const FIRST_TABS: MenuItem[] = [
  { tab: 'Dashboard', label: 'Dashboard', icon: 'speedometer-outline' },
  { tab: 'Map', label: 'Map', icon: 'grid-outline' },
  { tab: 'Scan', label: 'Scan', icon: 'barcode-outline' },
];
export const VEHICLES_TAB: MenuItem = { tab: 'Vehicles', label: 'Vehicles', icon: 'car-outline' };

export const routeOf = (item: MenuItem) => ('tab' in item ? item.tab : item.screen);

/** Goes back to a page that is already open, so that a day at a desk does not pile screens up. */
export const goTo = (item: MenuItem) =>
  'tab' in item
    ? CommonActions.navigate('Tabs', { screen: item.tab }, { pop: true })
    : CommonActions.navigate(item.screen, undefined, { pop: true });
