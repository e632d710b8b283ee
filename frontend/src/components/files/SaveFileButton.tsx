import { useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { showToast } from '@/store/overlays';

export type SaveFileLook = Omit<ButtonProps, 'onPress' | 'busy'>;

/** Saves one file for a tap or a double tap. A failure shows as a toast. */
export function SaveFileButton({ save, ...button }: SaveFileLook & { save: () => Promise<void> }) {
  const [busy, setBusy] = useState(false);

  function press() {
    setBusy(true);
    save()
      .catch(({ message }: Error) => showToast(message))
      .finally(() => setBusy(false));
  }
  return <Button guarded variant="outlined" icon="download-outline" {...button} busy={busy} onPress={press} />;
}
