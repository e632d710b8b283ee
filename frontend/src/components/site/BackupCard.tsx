import { DAY_MS, type Backups } from '@lotkeeper/core';
import { useBackups } from '@/api/site';
import { Card, Line } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { serverNow } from '@/services/serverClock';
import { nearDayAndTime } from '@/utils/formatTime';

const OVERDUE_MS = 2 * DAY_MS;

const when = (at: string) => nearDayAndTime(Date.parse(at), serverNow());

function Failure({ at, error, mended }: Backups['failures'][number]) {
  return (
    <Column gap="none">
      <Line label="Backup failed" value={when(at)} ink={mended ? 'secondary' : 'red'} strong={!mended} />
      <Text variant="caption" ink="secondary" selectable>
        {error}
      </Text>
    </Column>
  );
}

/** For an Admin: the last good backup, and any that failed. */
export function BackupCard() {
  const { data } = useBackups();
  if (!data) return null;
  const { daily, lastGood, failures } = data;
  const overdue = lastGood ? serverNow() - Date.parse(lastGood.at) > OVERDUE_MS : !daily;
  const failing = failures.some(({ mended }) => !mended);
  return (
    <Card title="Backups" testID="backups" edge={failing ? 'red' : overdue ? 'amber' : undefined}>
      <Line label="Last good backup" detail={lastGood?.file} value={lastGood ? when(lastGood.at) : 'None yet'} />
      {failures.map((failure, index) => (
        <Failure key={index} {...failure} />
      ))}
      {overdue && !daily && (
        <Text ink="amber">With PostgreSQL the server makes none by itself. Have “lotkeeper backup” run each day.</Text>
      )}
    </Card>
  );
}
