import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/theme';
import { Icon } from './Icon';
import { layout, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LONG_AMOUNT = 13;

interface HeroProps {
  label: string;
  amount: string;
  amountTestID?: string;
  badge?: ReactNode;
  /** Where a tap leads, in a word. */
  link?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** The one amount that a screen is about. */
export function Hero({ label, amount, amountTestID, badge, link, children }: HeroProps) {
  const Frame = link ? Touchable : View;
  return (
    <Frame {...(link && { onPress: link.onPress })} style={styles.hero}>
      <Row style={[layout.spread, layout.wrap]}>
        <Text ink="onBrand" style={layout.shrink}>
          {label}
        </Text>
        {badge}
        {link && (
          <Row gap="none">
            <Text variant="strong" ink="onBrand">
              {link.label}
            </Text>
            <Icon name="chevron-forward" size={16} ink="onBrand" />
          </Row>
        )}
      </Row>
      <Text variant={amount.length > LONG_AMOUNT ? 'statistic' : 'hero'} ink="onBrand" testID={amountTestID}>
        {amount}
      </Text>
      {children}
    </Frame>
  );
}

/** A lesser figure inside a hero: "In 24 h: $1,410.00". */
export function HeroFigure({ label, amount, testID }: { label: string; amount: string; testID?: string }) {
  return (
    <Text ink="onBrand">
      {label}:{' '}
      <Text variant="strong" ink="onBrand" testID={testID}>
        {amount}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.tight,
    paddingVertical: spacing.gutter,
    paddingHorizontal: 20,
    borderRadius: radii.hero,
    backgroundColor: colors.brandDeep,
  },
});
