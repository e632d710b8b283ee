import type { Role } from '@lotkeeper/core';
import { FIRST_TABS, VEHICLES_TAB, type Menu, type MenuGroup } from '../common/menu/menu';

const OFFICE_WORK: MenuGroup[] = [
  {
    label: 'Money',
    icon: 'wallet-outline',
    items: [
      { screen: 'Finance', label: 'Finance', icon: 'wallet-outline' },
      { screen: 'Statements', label: 'Statements', icon: 'document-text-outline' },
      { screen: 'Ageing', label: 'Ageing', icon: 'hourglass-outline' },
      { screen: 'Report', label: 'Report', icon: 'stats-chart-outline' },
    ],
  },
  {
    label: 'Office',
    icon: 'briefcase-outline',
    items: [
      { screen: 'Dealers', label: 'Dealers', icon: 'business-outline' },
      { screen: 'Imports', label: 'Imports', icon: 'cloud-upload-outline' },
      { screen: 'Mails', label: 'Mail', icon: 'mail-outline' },
    ],
  },
];

const SET_UP: MenuGroup = {
  label: 'Set up',
  icon: 'construct-outline',
  items: [
    { screen: 'Lots', label: 'Lots', icon: 'map-outline' },
    { screen: 'RentalTerms', label: 'Rental terms', icon: 'pricetag-outline' },
    { screen: 'Users', label: 'Users', icon: 'people-outline' },
    { screen: 'Organisation', label: 'Organisation', icon: 'home-outline' },
  ],
};

export const staffMenu = (role: Role): Menu => ({
  tabs: [...FIRST_TABS, { tab: 'Requests', label: 'Requests', icon: 'file-tray-outline' }, VEHICLES_TAB],
  groups: role === 'admin' ? [...OFFICE_WORK, SET_UP] : OFFICE_WORK,
});
