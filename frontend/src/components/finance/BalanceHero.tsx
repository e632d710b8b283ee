import { toCents, type Balances } from '@lotkeeper/core';
import type { ComponentProps } from 'react';
import type { Remote } from '@/api/queries';
import { useMoney } from '@/hooks/useMember';
import { answerForTotals } from '@/utils/feeCheck';
import { FeeCheckLine } from '@/components/fee/FeeCheckLine';
import { Hero, HeroFigure } from '@/components/ui/Hero';
import { Loaded } from '@/components/ui/Loaded';

interface BalanceHeroProps extends Pick<ComponentProps<typeof Hero>, 'label' | 'link'> {
  balances: Remote<Balances>;
}

export function BalanceHero({ balances, ...hero }: BalanceHeroProps) {
  const money = useMoney();
  return (
    <Loaded source={balances} blocks={1}>
      {(totals) => (
        <Hero {...hero} amount={money(totals.total)} amountTestID="outstanding">
          {toCents(totals.totalCredit) > 0 && (
            <HeroFigure label="In credit" amount={money(totals.totalCredit)} testID="credit" />
          )}
          <FeeCheckLine answer={answerForTotals(totals)} source={balances} onBrand testID="balance-check" />
        </Hero>
      )}
    </Loaded>
  );
}
