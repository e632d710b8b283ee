import type { Summary } from '@lotkeeper/core';
import type { Remote } from '@/api/queries';
import { useMoney } from '@/hooks/useMember';
import { answerForTotals } from '@/utils/feeCheck';
import { Hero, HeroFigure } from '@/components/ui/Hero';
import { layout, Row } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { FeeCheckLine } from './FeeCheckLine';

export function TotalsHero({ summary, onPress }: { summary: Remote<Summary>; onPress: () => void }) {
  const money = useMoney();
  return (
    <Loaded source={summary} blocks={1}>
      {(totals) => (
        <Hero
          label="Running fees"
          amount={money(totals.accruing)}
          amountTestID="running-fees"
          link={{ label: 'Finance', onPress }}
        >
          <Row style={[layout.spread, layout.wrap]}>
            <HeroFigure label="In 24 h" amount={money(totals.accruingIn24h)} testID="fees-in-24h" />
            <HeroFigure label="In 7 days" amount={money(totals.accruingIn7d)} testID="fees-in-7d" />
          </Row>
          <FeeCheckLine answer={answerForTotals(totals)} source={summary} onBrand testID="totals-check" />
        </Hero>
      )}
    </Loaded>
  );
}
