import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface DeviceState {
  /** The server's clock minus this device's. */
  clockOffsetMs: number;
  notificationsOn: boolean;
  lastLotId: string | null;
}

/** What belongs to this device and outlives a sign-in. */
export const useDevice = create<DeviceState>()(
  persist((): DeviceState => ({ clockOffsetMs: 0, notificationsOn: true, lastLotId: null }), {
    name: 'lotkeeper.device',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
