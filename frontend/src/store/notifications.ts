import { create } from 'zustand';

/** `allowed` is null until the system has been asked. */
export const useNotificationAccess = create<{ allowed: boolean | null }>(() => ({ allowed: null }));
