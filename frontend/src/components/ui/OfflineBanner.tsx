import { StyleSheet } from 'react-native';
import { probeServer } from '@/api/staySynced';
import { serverNow, toServerTime } from '@/services/serverClock';
import { useIsOffline } from '@/store/connection';
import { sizes, spacing, tones } from '@/theme';
import { recentTime } from '@/utils/formatTime';
import { dotted } from '@/utils/wording';
import { Icon } from './Icon';
import { layout, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `updatedAt` is when the screen's data was loaded, by the device's clock. */
export function OfflineBanner({ updatedAt }: { updatedAt?: number }) {
  if (!useIsOffline()) return null;
  return (
    <Row testID="offline-banner" role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" ink="amber" />
      <Text variant="strong" ink="amber" style={layout.grow}>
        {dotted('Offline', !!updatedAt && `last updated ${recentTime(toServerTime(updatedAt), serverNow())}`)}
      </Text>
      <Touchable onPress={() => void probeServer()} style={styles.retry}>
        <Text variant="strong" ink="amber">
          Retry
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: spacing.gutter, backgroundColor: tones.amber.tint },
  retry: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: spacing.gutter },
});
