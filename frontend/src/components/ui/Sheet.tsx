import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetKeys } from '@/hooks/useSheetKeys';
import { colors, radii, spacing } from '@/theme';
import { IconButton } from './Button';
import { Column, layout, Row } from './Layout';
import { page, useBottomRoom } from './Screen';
import { Text } from './Text';

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Close the sheet" />
);

// The library's own background and handle announce themselves as sliders.
const Background = () => <View style={styles.background} />;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The one bottom sheet. Open while it is mounted, as a screen's `overlay`. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const contentRef = useSheetKeys(onClose);
  return (
    <BottomSheet
      enablePanDownToClose
      onClose={onClose}
      topInset={useSafeAreaInsets().top}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          ref={contentRef}
          tabIndex={-1}
          role="dialog"
          aria-modal
          aria-label={title}
          style={[page.width, styles.content, layout.unringed, useBottomRoom()]}
        >
          <Row>
            <Text variant="section" role="heading" aria-level={2} style={layout.grow}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" ink="secondary" onPress={onClose} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.round,
    borderTopRightRadius: radii.round,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
