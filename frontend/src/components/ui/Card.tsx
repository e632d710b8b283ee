import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Ink, type Tone } from '@/theme';
import { layout, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Colours the left edge. */
  edge?: Tone;
  onPress?: () => void;
  testID?: string;
  children?: ReactNode;
}

export function Card({ title, edge, onPress, testID, children }: CardProps) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame testID={testID} {...(onPress && { onPress })} style={styles.card}>
      {edge && <View style={[styles.edge, { backgroundColor: tones[edge].fill }]} />}
      {title !== undefined && (
        <Text variant="cardTitle" role={onPress ? undefined : 'heading'} aria-level={onPress ? undefined : 2}>
          {title}
        </Text>
      )}
      {children}
    </Frame>
  );
}

export const Rule = () => <View style={styles.rule} />;

interface LineProps {
  label: string;
  value: string;
  detail?: string | null;
  strong?: boolean;
  ink?: Ink;
  testID?: string;
}

/** A label with its figure at the right. */
export function Line({ label, value, detail, strong, ink, testID }: LineProps) {
  const variant = strong ? 'strong' : 'body';
  return (
    <Row gap="gap" style={layout.top}>
      <View style={layout.grow}>
        <Text variant={variant} ink={ink}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" ink="secondary">
            {detail}
          </Text>
        )}
      </View>
      <Text variant={variant} ink={ink} testID={testID} selectable style={[layout.rightText, styles.value]}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.small,
    paddingVertical: 14,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  rule: { height: 1, backgroundColor: colors.hairline },
  value: { maxWidth: '65%' },
});
