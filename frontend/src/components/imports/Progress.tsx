import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing, tones } from '@/theme';

/** How much of the file has gone, and then what the server is doing with it. */
export function Progress({ sentShare, work }: { sentShare: number; work: string }) {
  const label = sentShare < 1 ? `Sending the file: ${Math.floor(sentShare * 100)}%` : work;
  return (
    <Row role="progressbar" aria-label={label} style={styles.box}>
      <ActivityIndicator aria-hidden color={colors.brand} />
      <Text ink="brand" style={layout.grow}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.gap, borderRadius: radii.card, backgroundColor: tones.brand.tint },
});
