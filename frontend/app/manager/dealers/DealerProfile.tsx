import { isolate, type Dealer, type Member } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { changeDealer } from '@/api/dealers';
import { useMembers } from '@/api/members';
import { MemberBadge } from '@/components/people/MemberBadge';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card, Rule } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useCancellationWarning } from '@/hooks/useCancellationWarning';
import { useMember, useMoney } from '@/hooks/useMember';
import { ask } from '@/store/overlays';
import { dotted, termsSentence } from '@/utils/wording';
import { addressesOf } from './addresses';

const useIsAdmin = () => useMember().member.role === 'admin';

/** A row that an Admin can open, and a Manager only read. */
function AdminRow(row: Parameters<typeof MenuRow>[0]) {
  if (useIsAdmin()) return <MenuRow {...row} />;
  return (
    <Row>
      <Column gap="none" grow>
        <Text variant="cardTitle">{row.title}</Text>
        <Text variant="caption" ink="secondary">
          {row.detail}
        </Text>
      </Column>
      {row.trailing}
    </Row>
  );
}

function People({ dealer, members }: { dealer: Dealer; members: Member[] }) {
  const { navigate } = useNavigation();
  const isAdmin = useIsAdmin();
  const people = members.filter(({ dealerId }) => dealerId === dealer.id);
  return (
    <Card title="People">
      {people.map((person) => (
        <AdminRow
          key={person.id}
          title={person.displayName}
          detail={dotted(person.email, !person.mailOn && 'mail off')}
          trailing={<MemberBadge member={person} />}
          onPress={() => navigate('User', { id: person.id })}
        />
      ))}
      {people.length === 0 && <Text ink="secondary">Nobody signs in for this dealer.</Text>}
      {addressesOf(dealer, members).length === 0 && (
        <Callout tone="amber" text="No mail reaches this dealer, so it hears of no fee. Give it an e-mail address." />
      )}
      {isAdmin && (
        <Button
          writes
          variant="outlined"
          icon="person-add-outline"
          label="Invite someone"
          onPress={() => navigate('Invite', { dealerId: dealer.id })}
        />
      )}
    </Card>
  );
}

function StandingButton({ dealer }: { dealer: Dealer }) {
  const { id, name, active } = dealer;
  const warning = useCancellationWarning({ dealer: { ...dealer, active: false } });
  const turn = useAction(() => changeDealer(id, { active: !active, expected: { active } }), undefined, {
    what: 'The change to the dealer',
  });
  const confirm = () =>
    ask({
      title: `Make ${isolate(name)} inactive?`,
      message: `It gets no new space. Its parked cars keep running up fees, and it is still billed. ${warning ?? ''}`,
      confirmLabel: 'Make inactive',
      onConfirm: turn.run,
    });
  const action = active
    ? { label: 'Make inactive', onPress: confirm }
    : { label: 'Make active', onPress: () => turn.run() };
  return <Button writes variant="outlined" danger={active} busy={turn.busy} {...action} />;
}

export function DealerProfile({ dealer }: { dealer: Dealer }) {
  const { navigate } = useNavigation();
  const money = useMoney();
  const members = useMembers();
  const isAdmin = useIsAdmin();
  const { id, email, terms } = dealer;
  return (
    <>
      <Card>
        <MenuRow
          title="Name and e-mail"
          detail={email ?? 'No address of its own'}
          onPress={() => navigate('DealerDetails', { id })}
        />
        <Rule />
        <AdminRow
          title="Own terms"
          detail={terms ? termsSentence(terms, money) : 'None: it gets the terms of each lot'}
          onPress={() => navigate('DealerTerms', { id })}
        />
        {isAdmin && (
          <>
            <Rule />
            <MenuRow
              title="Move cars to another dealer"
              detail="For a dealer that was entered twice"
              onPress={() => navigate('CorrectMany', { change: 'dealer', dealerId: id })}
            />
          </>
        )}
      </Card>
      <Loaded source={members} blocks={1}>
        {(all) => <People dealer={dealer} members={all} />}
      </Loaded>
      <StandingButton dealer={dealer} />
    </>
  );
}
