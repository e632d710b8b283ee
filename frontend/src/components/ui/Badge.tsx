import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '@/theme';
import type { Marking } from '@/utils/wording';
import { layout, Row } from './Layout';
import { Text } from './Text';

export function Badge({ label, tone, onBrand, testID }: Marking & { onBrand?: boolean; testID?: string }) {
  return (
    <Row gap="tight" style={[styles.badge, { backgroundColor: onBrand ? colors.surface : tones[tone].tint }]}>
      <View style={[styles.dot, { backgroundColor: tones[tone].text }]} />
      <Text variant="label" ink={tone} testID={testID} style={layout.shrink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: spacing.small, paddingVertical: 3, borderRadius: radii.badge },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
