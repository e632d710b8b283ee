import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sheet, SheetContent, type SheetProps } from './SheetContent';

export { GestureHandlerRootView as SheetRoot } from 'react-native-gesture-handler';

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Close the sheet" />
);

// The library's own background and handle announce themselves as sliders.
const Background = () => <View style={[StyleSheet.absoluteFill, sheet.surface]} />;

/** The one bottom sheet. Open while it is mounted, as a screen's `overlay`. */
export function Sheet(props: SheetProps) {
  const { title, onClose } = props;
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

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
        <SheetContent {...props} role="dialog" aria-modal aria-label={title} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
