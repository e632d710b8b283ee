import { create } from 'zustand';

/** Reachability comes from the calls themselves. The instant is by the server's clock. */
export const useConnection = create<{ offlineSinceMs: number | null }>(() => ({ offlineSinceMs: null }));

export const useIsOffline = () => useConnection((state) => state.offlineSinceMs !== null);
