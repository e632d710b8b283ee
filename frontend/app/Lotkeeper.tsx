import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../src/api/queryClient';
import { forgetOnIdentityChange } from '../src/api/session';
import { staySynced } from '../src/api/staySynced';
import { KeyboardProvider } from '../src/components/Keyboard';
import { Overlays } from '../src/components/Overlays';
import { serverAddress } from '../src/services/serverAddress';
import { useDevice } from '../src/store/device';
import { useSession } from '../src/store/session';
import { EntryNavigator } from './auth/EntryNavigator';
import { NoServerAddress } from './auth/NoServerAddress';

export function Lotkeeper() {
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    // The clock's offset must be back before any fee is drawn.
    void Promise.all([useSession.persist.rehydrate(), useDevice.persist.rehydrate()]).then(() => setRestored(true));
  }, []);
  useEffect(() => staySynced(), []);
  useEffect(() => forgetOnIdentityChange(), []);

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="dark" />
          {serverAddress === null ? <NoServerAddress /> : restored && <EntryNavigator />}
          <Overlays />
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
