import { useState } from 'react';
import { useOfflineCache } from '@/api/offlineCache';
import { SheetRoot } from '@/components/ui/Sheet';
import { MemberContext } from '@/hooks/useMember';
import { identityOf, useSession } from '@/store/session';
import { MemberNavigator } from './MemberNavigator';

/** Mounted anew for each member and role. */
export default function MemberShell() {
  const session = useSession((state) => state.session);
  const [identity] = useState(identityOf(session));
  const restored = useOfflineCache(identity ?? '');
  const { member, organisation } = session?.me ?? {};
  if (!restored || !member || !organisation || identityOf(session) !== identity) return null;

  return (
    <SheetRoot>
      <MemberContext value={{ member, organisation }}>
        <MemberNavigator />
      </MemberContext>
    </SheetRoot>
  );
}
