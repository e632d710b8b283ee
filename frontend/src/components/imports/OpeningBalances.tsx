import { dateInWords, openingAmountInput, toCents, type Decimal, type Import } from '@lotkeeper/core';
import { memo, useState } from 'react';
import { Platform } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Input } from '@/components/form/Input';
import { SaveButton } from '@/components/form/SaveButton';
import { Card, Line, Rule } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { counted } from '@/utils/wording';
import { Progress } from './Progress';
import type { ImportDraft } from './useImportDraft';

/** The decimal keypad has no minus. */
const SIGNED_KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

type OnType = (name: string, typed: string) => void;

const OpeningField = memo(function OpeningField(props: {
  name: string;
  typed: string;
  error?: string;
  onType: OnType;
}) {
  const { name, typed, error, onType } = props;
  return (
    <FieldFrame label={name} error={error}>
      <Input
        label={name}
        icon="cash-outline"
        placeholder="0.00"
        keyboardType={SIGNED_KEYPAD}
        value={typed}
        onChangeText={(text) => onType(name, text)}
        invalid={error !== undefined}
      />
    </FieldFrame>
  );
});

interface OpeningBalancesProps {
  draft: ImportDraft;
  plan: Import;
  typedByName: Map<string, string>;
  onType: OnType;
  busy: boolean;
  refusal: string | undefined;
  onImport: (openingBalances: Record<string, Decimal>) => void;
}

/** The last step of an import. */
export function OpeningBalances({ draft, plan, typedByName, onType, busy, refusal, onImport }: OpeningBalancesProps) {
  const money = useMoney();
  const [tried, setTried] = useState(false);
  const { date } = draft.choices.billed ?? {};
  const cars = counted(plan.counts.new, 'car');

  const fields = plan.dealers.map(({ name, earlierOpening }) => {
    const typed = earlierOpening ? '' : (typedByName.get(name) ?? '');
    const read = typed.trim() ? openingAmountInput.safeParse(typed) : undefined;
    return { name, earlierOpening, typed, amount: read?.data, error: read?.error?.issues[0]?.message };
  });
  const amounts = fields.flatMap(({ name, amount }) => (amount ? [[name, amount] as const] : []));
  const openingCents = amounts.reduce((sum, [, amount]) => sum + toCents(amount), 0);
  const wrong = fields.find(({ error }) => error);

  function submit() {
    setTried(true);
    if (!wrong) onImport(Object.fromEntries(amounts));
  }

  return (
    <Screen title="Opening balances" subtitle={draft.fileName}>
      <Text>
        What did each dealer still owe on your own bills{date ? `, through ${dateInWords(date)}` : ''}? Leave it empty
        for nothing, and put a minus before a credit.
      </Text>
      {fields.map(({ name, earlierOpening, typed, error }) =>
        earlierOpening ? (
          <Line key={name} label={name} detail="Has one already, and gets no second" value={money(earlierOpening)} />
        ) : (
          <OpeningField key={name} {...{ name, typed, onType }} error={tried ? error : undefined} />
        ),
      )}
      <Card>
        <Line label={`Fees to bill, on ${cars}`} value={money(plan.due)} />
        <Line label="Opening balances" value={money(openingCents)} />
        <Rule />
        <Line strong label="Total" value={money(toCents(plan.due) + openingCents)} testID="import-total" />
      </Card>
      <SaveButton
        form={{ submit, busy, problem: tried && wrong ? `Check the amount for ${wrong.name}` : refusal }}
        label={plan.counts.new > 0 ? `Import ${cars}` : 'Save the opening balances'}
        disabled={plan.counts.new === 0 && !fields.some(({ typed }) => typed)}
      />
      {busy && <Progress sentShare={draft.sentShare} work={`Importing ${cars}: all of them, or none…`} />}
    </Screen>
  );
}
