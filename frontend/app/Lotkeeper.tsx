import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/api/queryClient';
import { forgetOnIdentityChange } from '@/api/session';
import { staySynced } from '@/api/staySynced';
import { KeyboardProvider } from '@/components/ui/Keyboard';
import { Overlays } from '@/components/ui/Overlays';
import { serverAddress } from '@/services/serverAddress';
import { useDevice } from '@/store/device';
import { useSession } from '@/store/session';
import { EntryNavigator } from './auth/EntryNavigator';
import { fetchMemberScreens } from './auth/Member';
import { NoServerAddress } from './auth/NoServerAddress';

export function Lotkeeper() {
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    // The clock's offset must be back before any fee is drawn.
    void Promise.all([useSession.persist.rehydrate(), useDevice.persist.rehydrate()]).then(() => {
      if (useSession.getState().session) fetchMemberScreens();
      setRestored(true);
    });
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
