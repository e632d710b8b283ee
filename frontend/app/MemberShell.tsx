import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { offlineCacheFor } from '@/api/offlineCache';
import { queryClient } from '@/api/queryClient';
import { SheetRoot } from '@/components/ui/Sheet';
import { MemberContext } from '@/hooks/useMember';
import { identityOf, useSession } from '@/store/session';
import { MemberNavigator } from './MemberNavigator';

/** Mounted anew for each member and role. */
export default function MemberShell() {
  const session = useSession((state) => state.session);
  const [identity] = useState(identityOf(session));
  const [offlineCache] = useState(() => offlineCacheFor(identity ?? ''));
  const { member, organisation } = session?.me ?? {};
  if (!member || !organisation || identityOf(session) !== identity) return null;

  return (
    <SheetRoot>
      <PersistQueryClientProvider client={queryClient} persistOptions={offlineCache}>
        <MemberContext value={{ member, organisation }}>
          <MemberNavigator />
        </MemberContext>
      </PersistQueryClientProvider>
    </SheetRoot>
  );
}
