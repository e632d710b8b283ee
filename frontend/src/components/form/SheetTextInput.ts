import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { InputProps } from './Input';

export const SheetTextInput = BottomSheetTextInput as InputProps['Control'];
