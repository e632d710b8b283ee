import { SECOND_MS } from '@lotkeeper/core';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissQuestion, hideToast, useOverlays, type Question, type Toast } from '@/store/overlays';
import { colors, radii, sizes, spacing } from '@/theme';
import { Button, IconButton } from './Button';
import { Dialog } from './Dialog';
import { layout, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_MS = 5 * SECOND_MS;
const ABOVE_TAB_BAR = 96;

function ToastBar({ toast }: { toast: Toast }) {
  const { text, onPress } = toast;
  const clearance = useOverlays(({ overTabBar }) => (overTabBar ? ABOVE_TAB_BAR : spacing.gutter));
  const bottom = useSafeAreaInsets().bottom + clearance;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    if (toast.onPress) return;
    const timer = setTimeout(hideToast, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const words = (
    <Text variant="strong" ink="onBrand" style={styles.words}>
      {text}
    </Text>
  );
  function open() {
    hideToast();
    onPress?.();
  }
  return (
    <View pointerEvents={onPress ? 'box-none' : 'none'} style={[styles.place, { bottom }]}>
      <Row testID="toast" role="alert" gap="none" style={styles.toast}>
        {onPress ? (
          <>
            <Touchable onPress={open} style={layout.shrink}>
              {words}
            </Touchable>
            <IconButton label="Dismiss" icon="close" ink="onBrand" onPress={hideToast} />
          </>
        ) : (
          words
        )}
      </Row>
    </View>
  );
}

function QuestionDialog({ title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm }: Question) {
  function confirm() {
    dismissQuestion();
    onConfirm();
  }
  return (
    <Dialog title={title} onClose={dismissQuestion}>
      <Text>{message}</Text>
      <Row>
        <Button grow variant="outlined" label={cancelLabel} onPress={dismissQuestion} />
        <Button grow label={confirmLabel} onPress={confirm} />
      </Row>
    </Dialog>
  );
}

export function Overlays() {
  const { toast, question } = useOverlays();
  return (
    <>
      {toast && <ToastBar toast={toast} />}
      {question && <QuestionDialog {...question} />}
    </>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, alignItems: 'center' },
  toast: { maxWidth: sizes.form, borderRadius: radii.card, backgroundColor: colors.text },
  words: { flexShrink: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
});
