import { useRef, useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { showToast } from '@/store/overlays';

/** A small file is saved before the second tap of a double tap lands. */
const DOUBLE_TAP_MS = 500;

export type SaveFileLook = Omit<ButtonProps, 'onPress' | 'busy'>;

/** Saves one file for a tap or a double tap. A failure shows as a toast. */
export function SaveFileButton({ save, ...button }: SaveFileLook & { save: () => Promise<void> }) {
  const [busy, setBusy] = useState(false);
  const pressedAtMs = useRef(-Infinity);

  function press() {
    if (performance.now() - pressedAtMs.current < DOUBLE_TAP_MS) return;
    pressedAtMs.current = performance.now();
    setBusy(true);
    save()
      .catch(({ message }: Error) => showToast(message))
      .finally(() => setBusy(false));
  }
  return <Button variant="outlined" icon="download-outline" {...button} busy={busy} onPress={press} />;
}
