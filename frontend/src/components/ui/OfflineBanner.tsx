import { StyleSheet } from 'react-native';
import { isServerFault } from '@/api/client';
import { reloadEverything } from '@/api/queryClient';
import { probeServer } from '@/api/staySynced';
import { serverNow, toServerTime } from '@/services/serverClock';
import { useIsOffline } from '@/store/connection';
import { sizes, spacing, tones } from '@/theme';
import { recentTime } from '@/utils/formatTime';
import { dotted } from '@/utils/wording';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerSource {
  /** When the screen's data was loaded, by the device's clock. */
  dataUpdatedAt: number;
  error?: Error | null;
}

const OFFLINE = { testID: 'offline-banner', icon: 'cloud-offline-outline', tone: 'amber', retry: probeServer } as const;
const FAULT = { testID: 'fault-banner', icon: 'server-outline', tone: 'red', retry: reloadEverything } as const;

/** Says why what the screen holds is not being kept current, and how old it is. */
export function OfflineBanner({ source }: { source?: BannerSource }) {
  const offline = useIsOffline();
  const updatedAt = source?.dataUpdatedAt;
  const fault = !!updatedAt && isServerFault(source.error) && source.error.message;
  if (!offline && !fault) return null;

  const { testID, icon, tone, retry } = offline ? OFFLINE : FAULT;
  const age = !!updatedAt && `last updated ${recentTime(toServerTime(updatedAt), serverNow())}`;
  return (
    <Row testID={testID} role="alert" style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} ink={tone} />
      <Text variant="strong" ink={tone} style={styles.words}>
        {dotted(offline ? 'Offline' : fault, age)}
      </Text>
      <Touchable onPress={() => void retry()} style={styles.retry}>
        <Text variant="strong" ink={tone}>
          Retry
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: spacing.gutter },
  words: { flex: 1, paddingVertical: spacing.small },
  retry: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: spacing.gutter },
});
