import { useEffect } from 'react';

// A scroll to the content would undo the slide that brings it into view.
const takeFocus = (content: HTMLElement | null) => content?.focus({ preventScroll: true });

/** Escape closes a sheet, and the keyboard and screen reader move into it as it opens. */
export function useSheetKeys(onClose: () => void) {
  useEffect(() => {
    const closeOnEscape = ({ key }: KeyboardEvent) => key === 'Escape' && onClose();
    document.addEventListener('keyup', closeOnEscape);
    return () => document.removeEventListener('keyup', closeOnEscape);
  }, [onClose]);
  return takeFocus;
}
