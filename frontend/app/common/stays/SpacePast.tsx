import { dateInWords, type SpaceDetail } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAssignments } from '@/api/assignments';
import { useLedger } from '@/api/ledger';
import { SLOW_POLL_MS } from '@/api/queries';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { serverNow } from '@/services/serverClock';
import { carName, stockLabel } from '@/utils/carName';
import { day } from '@/utils/formatTime';
import { describeEntry } from '@/utils/ledgerRows';
import { dotted } from '@/utils/wording';

const ROWS_AT_A_TIME = 8;

/** The latest of what happened in a space: stays that ended or were voided, cars that moved on, and money. */
export function SpacePast({ detail: { space, moves } }: { detail: SpaceDetail }) {
  const { navigate } = useNavigation();
  const money = useMoney();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const ended = useAssignments({ status: 'ended', spaceId: space.id }, SLOW_POLL_MS);
  const voided = useAssignments({ status: 'void', spaceId: space.id }, SLOW_POLL_MS);
  const ledger = useLedger({ spaceId: space.id }, SLOW_POLL_MS);
  if (!ended.data || !voided.data || !ledger.data) return null;

  const on = (instant: string) => day(Date.parse(instant), serverNow());
  const rows = [
    ...[...ended.data.items, ...voided.data.items].map((stay) => ({
      at: stay.voidedAt ?? stay.endedAt ?? stay.startedAt,
      id: stay.id,
      title: stay.voidedAt
        ? `Void stay, from ${on(stay.startedAt)}`
        : `Stay, ${on(stay.startedAt)} to ${on(stay.endedAt ?? stay.startedAt)}`,
      detail: dotted(stay.dealerName, (stay.vehicle ?? stay.description) && carName(stay), stockLabel(stay)),
      amount: stay.voidedAt ? '' : money(stay.fee.amount),
    })),
    ...moves.map(({ assignmentId: id, dealerName, at, to }) => ({
      at,
      id,
      title: `Moved to ${to}`,
      detail: dotted(on(at), dealerName),
      amount: '',
    })),
    ...ledger.data.items
      .filter(({ kind, automatic }) => kind !== 'overtime_charge' && !automatic)
      .map((entry) => ({
        at: entry.createdAt,
        id: entry.assignmentId ?? entry.allocations.find(({ spaceId }) => spaceId === space.id)?.assignmentId,
        title: describeEntry(entry).title,
        detail: dotted(dateInWords(entry.date), entry.dealerName, entry.reference),
        amount: describeEntry(entry).sign + money(entry.amount),
      })),
  ].sort((one, other) => other.at.localeCompare(one.at));

  const openLedger = () => navigate('Finance', { spaceId: space.id });
  function showMore() {
    setShown(shown + ROWS_AT_A_TIME);
    for (const list of [ended, voided, ledger]) list.loadMore();
  }
  return (
    <Card title="Past assignments and payments" testID="space-past">
      {rows.slice(0, shown).map(({ id, title, detail, amount }, index) => (
        <MenuRow
          key={index}
          title={title}
          detail={detail}
          trailing={<Text variant="strong">{amount}</Text>}
          onPress={() => (id ? navigate('Assignment', { id }) : openLedger())}
        />
      ))}
      {rows.length > shown && <Button variant="text" label="Show earlier ones" onPress={showMore} />}
      {rows.length === 0 ? (
        <Text ink="secondary">No transactions</Text>
      ) : (
        <Button variant="text" label="All transactions" onPress={openLedger} />
      )}
    </Card>
  );
}
