import { SECOND_MS } from '@lotkeeper/core';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissFailure, hideToast, useOverlays, type Toast } from '@/store/overlays';
import { useOpenWrites } from '@/store/writes';
import { colors, radii, sizes, spacing, tones } from '@/theme';
import { IconButton } from './Button';
import { layout, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_MS = 5 * SECOND_MS;
const WITH_ACTION_MS = 10 * SECOND_MS;
const ABOVE_TAB_BAR = 96;

interface NoticeProps {
  text: string;
  testID: string;
  color?: string;
  onPress?: () => void;
  onDismiss?: () => void;
  children?: ReactNode;
}

function Notice({ text, testID, color = colors.text, onPress, onDismiss, children }: NoticeProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  const words = (
    <Text variant="strong" ink="onBrand" style={styles.words}>
      {text}
    </Text>
  );
  return (
    <Row testID={testID} role="alert" gap="none" style={[styles.notice, { backgroundColor: color }]}>
      {onPress ? (
        <Touchable onPress={onPress} style={layout.shrink}>
          {words}
        </Touchable>
      ) : (
        <View style={styles.untouchable}>{words}</View>
      )}
      {children}
      {onDismiss && <IconButton label="Dismiss" icon="close" ink="onBrand" onPress={onDismiss} />}
    </Row>
  );
}

function ToastNotice({ toast }: { toast: Toast }) {
  const { text, onPress, action } = toast;
  useEffect(() => {
    if (toast.onPress) return;
    const timer = setTimeout(hideToast, toast.action ? WITH_ACTION_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const closing = (act: () => void) => () => {
    hideToast();
    act();
  };
  return (
    <Notice
      testID="toast"
      text={text}
      onPress={onPress && closing(onPress)}
      onDismiss={(onPress ?? action) && hideToast}
    >
      {action && (
        <Touchable guarded onPress={closing(action.onPress)} style={styles.action}>
          <Text variant="cardTitle" ink="onBrand" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Notice>
  );
}

export function UnconfirmedNotice() {
  const write = useOpenWrites((open) => Object.values(open).find(({ unconfirmed }) => unconfirmed));
  if (!write) return null;
  const text = `Not confirmed yet. The app keeps asking, so don't enter it again. ${write.cause ?? ''}`;
  return <Notice testID="unconfirmed" color={tones.amber.text} text={text.trim()} />;
}

/** What the app has to say, over whichever screen is in front. */
export function Notices() {
  const { toast, failures, overTabBar } = useOverlays();
  const bottom = useSafeAreaInsets().bottom + (overTabBar ? ABOVE_TAB_BAR : spacing.gutter);
  return (
    <View style={[styles.place, { bottom }]}>
      {failures.map((text) => (
        <Notice key={text} testID="failure" color={tones.red.text} text={text} onDismiss={() => dismissFailure(text)} />
      ))}
      <UnconfirmedNotice />
      {toast && <ToastNotice toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  notice: { maxWidth: '100%', borderRadius: radii.card, pointerEvents: 'box-none' },
  untouchable: { flexShrink: 1, pointerEvents: 'none' },
  words: { maxWidth: sizes.form, paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
  action: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: spacing.small },
  actionLabel: { textDecorationLine: 'underline' },
});
