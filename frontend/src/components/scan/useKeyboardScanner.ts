import { useEffect, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** A scanner types into the field with the focus, so this one takes it, without the keyboard until it is touched. */
export function useKeyboardScanner(
  input: RefObject<TextInput | null>,
  inFront: boolean,
  empty: boolean,
): TextInputProps {
  const [touched, setTouched] = useState(false);
  useEffect(() => {
    if (inFront && empty && !touched) input.current?.focus();
  }, [input, inFront, empty, touched]);
  return {
    showSoftInputOnFocus: touched,
    onTouchStart() {
      // The keyboard comes only with a new focus, which this touch then gives.
      if (!touched) input.current?.blur();
      setTouched(true);
    },
  };
}
