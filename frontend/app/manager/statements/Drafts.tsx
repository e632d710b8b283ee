import { monthInWords, periodInWords, toCents, type Close, type Statement } from '@lotkeeper/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { readDrafts, type MonthsToClose } from '@/api/statements';
import { CloseDialog } from '@/components/statements/CloseDialog';
import { useChangedDrafts } from '@/components/statements/useChangedDrafts';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { layout, Row } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { TableScreen, type TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { usePreview } from '@/hooks/usePreview';
import { counted, dotted } from '@/utils/wording';

/** Each dealer's draft, and the buttons that make statements of them all. */
export function Drafts({ months, children }: { months: MonthsToClose; children: ReactNode }) {
  const navigation = useNavigation();
  const money = useMoney();
  const preview = usePreview('drafts', months, readDrafts);
  const drafts = preview.data;
  const changed = useChangedDrafts(drafts);
  const [confirming, setConfirming] = useState<{ drafts: Close; send: boolean }>();

  const open = ({ dealerId }: Statement) => navigation.navigate('DraftStatement', { ...months, dealerId });
  const remarkOn = ({ dealerId }: Statement) =>
    dotted(changed?.has(dealerId) && 'Changed', drafts?.withoutAddress.includes(dealerId) && 'No e-mail address');
  const columns: TableColumn<Statement>[] = [
    { title: 'Dealer', flex: 2.5, cell: ({ dealerName }) => dealerName },
    { title: 'Note', flex: 1.5, cell: remarkOn, ink: () => 'amber' },
    { title: 'Lines', flex: 0.6, numeric: true, cell: ({ lines }) => lines.length },
    { title: 'Opening', numeric: true, cell: ({ opening }) => money(opening) },
    { title: 'Change', numeric: true, cell: ({ opening, closing }) => money(toCents(closing) - toCents(opening)) },
    { title: 'Closing', numeric: true, cell: ({ closing }) => money(closing) },
  ];
  const first = drafts?.items[0];

  return (
    <>
      <TableScreen
        title={`Close ${monthInWords(months.month)}`}
        source={preview}
        items={drafts?.items}
        keyOf={({ dealerId }) => dealerId}
        columns={columns}
        onOpen={open}
        rowTestID="draft"
        card={(draft) => (
          <Card testID="draft" edge={remarkOn(draft) ? 'amber' : undefined}>
            <MenuRow
              title={draft.dealerName}
              detail={dotted(remarkOn(draft), `Opening ${money(draft.opening)}`, counted(draft.lines.length, 'line'))}
              trailing={<Text variant="section">{money(draft.closing)}</Text>}
              onPress={() => open(draft)}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="document-text-outline"
            title="Nothing to bill"
            hint="No dealer has a fee, a payment or a balance."
          />
        }
      >
        {drafts && (
          <Hero
            label={dotted(counted(drafts.items.length, 'draft'), first && periodInWords(first))}
            amount={money(drafts.total)}
            amountTestID="drafts-total"
          />
        )}
        {children}
        {changed && (
          <Callout tone="amber" text="The drafts have changed since you opened them. Read those that are marked." />
        )}
        {drafts && (
          <>
            <Callout text={preview.error?.message} />
            <Row gap="gap" style={layout.wrap}>
              <Button
                writes
                label="Close and send"
                disabled={!preview.ready}
                onPress={() => setConfirming({ drafts, send: true })}
              />
              <Button
                writes
                variant="text"
                label="Close without sending"
                disabled={!preview.ready}
                onPress={() => setConfirming({ drafts, send: false })}
              />
            </Row>
          </>
        )}
      </TableScreen>
      {confirming && (
        <CloseDialog
          {...confirming}
          months={months}
          onClosed={() => navigation.dispatch(StackActions.popTo('Statements'))}
          onCancel={() => setConfirming(undefined)}
        />
      )}
    </>
  );
}
