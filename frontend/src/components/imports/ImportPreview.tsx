import type { Import, Lot } from '@lotkeeper/core';
import { useMemo } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Column, layout, Row } from '@/components/ui/Layout';
import { TableScreen } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useMoney } from '@/hooks/useMember';
import { counted } from '@/utils/wording';
import { BilledThroughCard } from './BilledThroughCard';
import { CountsCard } from './CountsCard';
import { DealerTotals } from './DealerTotals';
import { Choice, FileChoices } from './FileChoices';
import { FileQuestion } from './FileQuestion';
import { Progress } from './Progress';
import { badRowsFirst, rowTable } from './rowTable';
import type { ImportDraft } from './useImportDraft';

interface ImportPreviewProps {
  draft: ImportDraft;
  lots: Lot[];
  onAgree: (plan: Import) => void;
  onDiscard: () => void;
}

function Continue({ draft, plan, onAgree }: Pick<ImportPreviewProps, 'draft' | 'onAgree'> & { plan: Import }) {
  const { choices, preview } = draft;
  const { counts, dealers } = plan;
  if (counts.new === 0 && dealers.every(({ earlierOpening }) => earlierOpening !== null)) {
    return <Callout tone="blue" text="This file has nothing new to import" />;
  }
  const answered = choices.billed !== undefined && choices.billed.date !== '';
  return (
    <>
      <Button
        writes
        label={counts.bad > 0 ? `Skip ${counted(counts.bad, 'bad row')} and continue` : 'Continue'}
        busy={!preview.ready && !preview.error}
        disabled={!answered || !preview.ready}
        onPress={() => onAgree(plan)}
      />
      <Text variant="caption" ink="secondary" style={layout.centredText}>
        {answered ? 'Next: what each dealer still owed. Nothing is saved yet' : 'First answer “Already billed through”'}
      </Text>
    </>
  );
}

export function ImportPreview({ draft, lots, onAgree, onDiscard }: ImportPreviewProps) {
  const { choices, choose, preview } = draft;
  const plan = preview.data;
  const money = useMoney();
  const atDesk = useIsDesk();
  const Halves = atDesk ? Row : Column;
  const severalLots = lots.length > 1;
  const table = useMemo(() => rowTable(money, severalLots), [money, severalLots]);
  const rows = useMemo(() => badRowsFirst(plan?.rows ?? []), [plan]);

  return (
    <TableScreen
      {...table}
      title="Preview"
      subtitle={draft.fileName}
      accessory={<Button variant="text" label="Another file" onPress={onDiscard} />}
      items={rows}
    >
      {!plan && !preview.error && <Progress sentShare={draft.sentShare} work="Reading the file…" />}
      <FileQuestion draft={draft} />
      <Halves gap="gap" style={atDesk && layout.top}>
        <Column grow={atDesk}>
          {plan && <CountsCard plan={plan} />}
          <FileChoices draft={draft} />
          {plan && severalLots && (
            <Choice
              label={plan.columns.lot === undefined ? 'Lot' : 'Lot, for rows that name none'}
              options={lots.map(({ id, name }) => ({ value: id, label: name }))}
              value={choices.lotId}
              onChange={(lotId) => choose({ lotId })}
            />
          )}
        </Column>
        {(plan || choices.billed) && (
          <Column grow={atDesk}>
            <BilledThroughCard draft={draft} />
            {plan && <DealerTotals draft={draft} plan={plan} />}
            {plan && <Continue draft={draft} plan={plan} onAgree={onAgree} />}
          </Column>
        )}
      </Halves>
    </TableScreen>
  );
}
