import { settlementInput, toCents, type Balance, type Cents } from '@lotkeeper/core';
import { useMoney } from '@/hooks/useMember';
import { Card, Line, Rule } from '@/components/ui/Card';

/** Below zero it is credit. */
export const balanceCents = ({ outstanding, credit }: Pick<Balance, 'outstanding' | 'credit'>) =>
  toCents(outstanding) - toCents(credit);

/** Zero until what is typed is an amount. */
export const typedCents = (typed: string) => toCents(settlementInput.shape.amount.safeParse(typed).data ?? '0.00');

interface BalancePreviewProps {
  owedLabel?: string;
  beforeCents: Cents;
  changeLabel: string;
  changeCents: Cents;
  /** The largest change that is allowed, either way. */
  mostCents?: Cents;
  /** What a result below zero is. */
  creditLabel?: string;
}

/** What an entry will leave, read from its amount as that is typed. */
export function BalancePreview(props: BalancePreviewProps) {
  const { owedLabel = 'Outstanding balance', creditLabel = 'Credit afterwards', mostCents = Infinity } = props;
  const { beforeCents, changeLabel, changeCents } = props;
  const money = useMoney();
  const afterCents = beforeCents + changeCents;
  const overCents = Math.abs(changeCents) - mostCents;
  return (
    <Card testID="credit-preview">
      <Line label={beforeCents < 0 ? 'Credit' : owedLabel} value={money(Math.abs(beforeCents))} />
      {changeCents < 0 && <Line ink="green" label={changeLabel} value={`−${money(-changeCents)}`} />}
      {changeCents > 0 && <Line label={changeLabel} value={`+${money(changeCents)}`} />}
      <Rule />
      {overCents > 0 ? (
        <Line strong ink="red" label="Too much by" value={money(overCents)} />
      ) : (
        <Line strong label={afterCents < 0 ? creditLabel : 'Left to pay'} value={money(Math.abs(afterCents))} />
      )}
    </Card>
  );
}
