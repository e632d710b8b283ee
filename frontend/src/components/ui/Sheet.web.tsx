import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePressGuard } from '@/store/pressGuard';
import { colors } from '@/theme';
import { layout } from './Layout';
import { sheet, SheetContent, type SheetProps } from './SheetContent';

export { Fragment as SheetRoot } from 'react';

function takeFocus(panel: HTMLElement) {
  const opener = document.activeElement as HTMLElement | null;
  // A scroll to the panel would undo the slide that brings it into view.
  panel.focus({ preventScroll: true });
  return () => opener?.focus({ preventScroll: true });
}

/** In CSS, because the phone's sheet and its animation libraries would be a third of a browser's download. */
export function Sheet(props: SheetProps) {
  const { title, onClose } = props;
  const panel = useRef<View & HTMLElement>(null);
  useEffect(() => (panel.current ? takeFocus(panel.current) : undefined), []);
  useEffect(() => {
    const closeOnEscape = ({ key }: KeyboardEvent) => key === 'Escape' && onClose();
    document.addEventListener('keyup', closeOnEscape);
    return () => document.removeEventListener('keyup', closeOnEscape);
  }, [onClose]);

  return (
    <View style={styles.cover}>
      <Pressable
        role="button"
        aria-label="Close the sheet"
        onPress={() => usePressGuard.getState().up || onClose()}
        style={styles.scrim}
      />
      <View
        ref={panel}
        tabIndex={-1}
        role="dialog"
        aria-modal
        aria-label={title}
        style={[sheet.surface, styles.panel, layout.unringed]}
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <SheetContent {...props} />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'clip' as 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    maxHeight: '95%',
    animationKeyframes: [{ from: { transform: 'translateY(100%)' } }],
    animationDuration: '180ms',
    animationTimingFunction: 'ease-out',
  } as ViewStyle,
});
