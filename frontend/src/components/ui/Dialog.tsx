import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorkInHand } from '@/hooks/useWorkInHand';
import { colors, radii, sizes, spacing } from '@/theme';
import { KeyboardAvoidingView } from './Keyboard';
import { Column } from './Layout';
import { UnconfirmedNotice } from './Notices';
import { Text } from './Text';

const PADDING = 20;

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Its content has a list that scrolls by itself. */
  holdsList?: boolean;
  children: ReactNode;
}

/** The one dialog, on every platform: `Alert` does nothing in a browser. Open while it is mounted. */
export function Dialog({ title, onClose, holdsList, children }: DialogProps) {
  useWorkInHand();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Column style={[styles.dialog, { marginTop: top + spacing.gutter, marginBottom: bottom + spacing.gutter }]}>
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
          {holdsList ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.toEdges}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          <UnconfirmedNotice />
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.scrim,
  },
  toEdges: { flexGrow: 0, marginHorizontal: -PADDING },
  content: { gap: spacing.gap, paddingHorizontal: PADDING, paddingVertical: 2 },
  dialog: {
    width: '100%',
    maxWidth: sizes.form,
    flexShrink: 1,
    padding: PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
