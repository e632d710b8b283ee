import { toCents, type Effect } from '@lotkeeper/core';
import { StyleSheet } from 'react-native';
import { Card, Rule } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';

function Change({ label, before, after, testID }: { label: string; before: string; after: string; testID: string }) {
  return (
    <Row role="row" style={layout.top} testID={testID}>
      <Text role="rowheader" style={styles.label}>
        {label}
      </Text>
      <Text role="cell" ink="secondary" style={styles.figure}>
        {before}
      </Text>
      <Text role="cell" variant="strong" ink={before === after ? 'text' : 'brand'} style={styles.figure}>
        {after}
      </Text>
    </Row>
  );
}

/** The fee and each dealer's balance, before and after a correction. */
export function EffectCard({ effect, feeLabel = 'Fee' }: { effect: Effect; feeLabel?: string }) {
  const money = useMoney();
  const balance = ({ outstanding, credit }: Effect['balances'][number]['before']) =>
    toCents(credit) > 0 ? `${money(credit)} credit` : money(outstanding);
  return (
    <Card testID="effect">
      <Column gap="small" role="table" aria-label="What this changes">
        <Row role="row">
          <Text role="columnheader" variant="cardTitle" style={styles.label}>
            What changes
          </Text>
          {['Before', 'After'].map((heading) => (
            <Text key={heading} role="columnheader" variant="caption" ink="secondary" style={styles.figure}>
              {heading}
            </Text>
          ))}
        </Row>
        <Rule />
        <Change label={feeLabel} before={money(effect.feeBefore)} after={money(effect.feeAfter)} testID="effect-fee" />
        {effect.balances.map(({ dealerId, dealerName, before, after }) => (
          <Change
            key={dealerId}
            label={`Balance of ${dealerName}`}
            before={balance(before)}
            after={balance(after)}
            testID="effect-balance"
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 3 }, figure: { flex: 2, textAlign: 'right' } });
