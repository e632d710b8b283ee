import type { SpaceDetail } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useAssignments } from '@/api/assignments';
import { useLedger } from '@/api/ledger';
import { SLOW_POLL_MS } from '@/api/queries';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { serverNow } from '@/services/serverClock';
import { day } from '@/utils/formatTime';
import { describeEntry } from '@/utils/ledgerRows';
import { dotted } from '@/utils/wording';

const MOST_ROWS = 8;

/** The latest of what happened in a space: stays that ended, cars that moved on, and money. */
export function SpacePast({ detail: { space, moves } }: { detail: SpaceDetail }) {
  const { navigate } = useNavigation();
  const money = useMoney();
  const ended = useAssignments({ status: 'ended', spaceId: space.id }, SLOW_POLL_MS).data?.items;
  const entries = useLedger({ spaceId: space.id }, SLOW_POLL_MS).data?.items;
  if (!ended || !entries) return null;

  const on = (instant: string) => day(Date.parse(instant), serverNow());
  const rows = [
    ...ended.map(({ id, dealerName, startedAt, endedAt, fee }) => ({
      at: endedAt ?? startedAt,
      id,
      title: `Stay, ${on(startedAt)} to ${on(endedAt ?? startedAt)}`,
      detail: dealerName,
      amount: money(fee.amount),
    })),
    ...moves.map(({ assignmentId: id, dealerName, at, to }) => ({
      at,
      id,
      title: `Moved to ${to}`,
      detail: dotted(on(at), dealerName),
      amount: '',
    })),
    ...entries
      .filter(({ kind }) => kind !== 'overtime_charge')
      .map((entry) => ({
        at: entry.createdAt,
        id: entry.assignmentId,
        title: describeEntry(entry).title,
        detail: dotted(on(entry.createdAt), entry.dealerName, entry.reference),
        amount: describeEntry(entry).sign + money(entry.amount),
      })),
  ].sort((one, other) => other.at.localeCompare(one.at));

  return (
    <Card title="Past assignments and payments" testID="space-past">
      {rows.slice(0, MOST_ROWS).map(({ id, title, detail, amount }, index) => (
        <MenuRow
          key={index}
          title={title}
          detail={detail}
          trailing={<Text variant="strong">{amount}</Text>}
          onPress={() => navigate('Assignment', { id })}
        />
      ))}
      {rows.length === 0 ? (
        <Text ink="secondary">No transactions</Text>
      ) : (
        <Button variant="text" label="All transactions" onPress={() => navigate('Finance', { spaceId: space.id })} />
      )}
    </Card>
  );
}
