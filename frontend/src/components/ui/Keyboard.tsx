import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

/** Leaves room for a field's error and the button beneath it. */
const BELOW_FIELD = 96;

export function ScrollAboveKeyboard(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={BELOW_FIELD} {...props} />;
}
