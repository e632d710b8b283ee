import { create } from 'zustand';

/** What the tabs tell the menus that stand outside them. */
export const useMenuState = create(() => ({ requestsWaiting: 0 }));
