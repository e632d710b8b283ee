import { toCents, type Import, type ImportDealerTotal } from '@lotkeeper/core';
import { useState } from 'react';
import { useDealers } from '@/api/dealers';
import { Chooser, type Option } from '@/components/form/Picker';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Line, Rule } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { counted, dotted } from '@/utils/wording';
import type { ImportDraft } from './useImportDraft';

const FIRST_SHOWN = 8;

interface DealerLineProps {
  total: ImportDealerTotal;
  existing: Option[];
  onPoint: (dealerId: string) => void;
}

function DealerLine({ total: { dealerId, name, cars, due, earlierOpening }, existing, onPoint }: DealerLineProps) {
  const money = useMoney();
  const detail = dotted(counted(cars, 'new car'), earlierOpening && 'has an opening balance, and gets no second');
  return (
    <Column gap="tight">
      <Line label={name} detail={detail} value={money(due)} />
      {dealerId === null && (
        <Row style={[layout.spread, layout.wrap]}>
          <Badge label="New dealer" tone="brand" />
          {existing.length > 0 && (
            <Chooser label={`Who is ${name}?`} options={existing} onChange={onPoint}>
              {(open) => (
                <Row style={layout.snug}>
                  <Button variant="text" label="Same as…" description={`Same as… (${name})`} onPress={open} />
                </Row>
              )}
            </Chooser>
          )}
        </Row>
      )}
    </Column>
  );
}

/** What each dealer will owe. A new one can be pointed at a dealer that the lot has. */
export function DealerTotals({ draft: { choices, choose }, plan }: { draft: ImportDraft; plan: Import }) {
  const money = useMoney();
  const [showsAll, setShowsAll] = useState(false);
  const dealers = useDealers().data ?? [];
  const existing = dealers.flatMap(({ id, name, active }) => (active ? [{ value: id, label: name }] : []));
  const totals = plan.dealers
    .filter(({ cars, earlierOpening }) => cars > 0 || earlierOpening !== null)
    .sort((a, b) => Number(!!a.dealerId) - Number(!!b.dealerId) || toCents(b.due) - toCents(a.due));
  const pointed = Object.entries(choices.dealers ?? {});
  const point = (entries: [string, string][]) => choose({ dealers: Object.fromEntries(entries) });

  return (
    <Card title="What each dealer will owe" testID="import-dealers">
      {(showsAll ? totals : totals.slice(0, FIRST_SHOWN)).map((total) => (
        <DealerLine key={total.name} {...{ total, existing }} onPoint={(id) => point([...pointed, [total.name, id]])} />
      ))}
      {!showsAll && totals.length > FIRST_SHOWN && (
        <Button
          variant="text"
          label={`Show all ${totals.length} dealers (${plan.newDealers.length} new)`}
          onPress={() => setShowsAll(true)}
        />
      )}
      {pointed.map(([name, dealerId]) => (
        <Row key={name}>
          <Text ink="secondary" style={layout.grow}>
            “{name}” is {dealers.find(({ id }) => id === dealerId)?.name}
          </Text>
          <Button
            variant="text"
            label="Keep apart"
            description={`Keep apart (${name})`}
            onPress={() => point(pointed.filter(([other]) => other !== name))}
          />
        </Row>
      ))}
      <Rule />
      <Line strong label="Fees to bill, as of now" value={money(plan.due)} testID="import-due" />
    </Card>
  );
}
