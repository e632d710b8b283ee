import { FIRST_TABS, VEHICLES_TAB, type Menu } from '../common/menu/menu';

export const DEALER_MENU: Menu = {
  tabs: [...FIRST_TABS, VEHICLES_TAB, { tab: 'OwnFinance', label: 'Finance', icon: 'wallet-outline' }],
  groups: [],
};
