import { useEffect, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** A character that is typed outside any field goes to this one, so a scanner needs no tap and raises no keyboard. */
export function useKeyboardScanner(input: RefObject<TextInput | null>, inFront: boolean): TextInputProps {
  useEffect(() => {
    if (!inFront) return;
    function catchKey({ key, ctrlKey, metaKey, target }: KeyboardEvent) {
      const claimed = target instanceof Element && target.closest('input, textarea, [role=dialog]');
      if (/^\S$/u.test(key) && !ctrlKey && !metaKey && !claimed) input.current?.focus();
    }
    document.addEventListener('keydown', catchKey, true);
    return () => document.removeEventListener('keydown', catchKey, true);
  }, [input, inFront]);
  return {};
}
