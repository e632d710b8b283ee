import { dateInWords, type PastImport } from '@lotkeeper/core';
import { useState } from 'react';
import { useImports } from '@/api/imports';
import { UndoImport } from '@/components/imports/UndoImport';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Line, Rule } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/ListScreen';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { serverNow } from '@/services/serverClock';
import { dayAndTime } from '@/utils/formatTime';
import { counted, dotted } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

function ImportCard({ past, onUndo }: { past: PastImport; onUndo: () => void }) {
  const { fileName, counts, newDealers, billedThrough, running, openingBalances } = past;
  const money = useMoney();
  const rest = dotted(
    newDealers.length > 0 && counted(newDealers.length, 'new dealer'),
    openingBalances > 0 && counted(openingBalances, 'opening balance'),
    counts.bad > 0 && `${counted(counts.bad, 'bad row')} skipped`,
  );
  return (
    <Card testID="past-import">
      <Row>
        <Column gap="none" grow>
          <Text variant="cardTitle">{fileName}</Text>
          <Text variant="caption" ink="secondary">
            {dotted(dayAndTime(Date.parse(past.createdAt), serverNow()), past.createdByName)}
          </Text>
        </Column>
        {past.undoneAt && <Badge label="Undone" tone="grey" />}
        {running + openingBalances > 0 && (
          <Button writes danger variant="text" label="Undo" description={`Undo ${fileName}`} onPress={onUndo} />
        )}
      </Row>
      <Rule />
      <Line label={counted(counts.new, 'car')} detail={rest} value={`${running} still parked`} />
      <Line
        label="Fees when imported"
        detail={billedThrough ? `Already billed through ${dateInWords(billedThrough)}` : 'Nothing was billed before'}
        value={money(past.due)}
      />
    </Card>
  );
}

export function Imports({ navigation }: ScreenOf<'Imports'>) {
  const imports = useImports();
  const [undoingId, setUndoingId] = useState<string>();
  const undoing = imports.data?.items.find(({ id }) => id === undoingId);
  const startImport = () => navigation.navigate('NewImport', undefined, { pop: true });
  return (
    <>
      <ListScreen
        title="Imports"
        source={imports}
        items={imports.data?.items}
        keyOf={({ id }) => id}
        renderItem={(past) => <ImportCard past={past} onUndo={() => setUndoingId(past.id)} />}
        empty={
          <EmptyState
            icon="document-text-outline"
            title="No imports yet"
            hint="Bring in the cars of a spreadsheet, with their fees."
          />
        }
      >
        <Button writes icon="cloud-upload-outline" label="Import a spreadsheet" onPress={startImport} />
      </ListScreen>
      {undoing && <UndoImport past={undoing} onClose={() => setUndoingId(undefined)} />}
    </>
  );
}
