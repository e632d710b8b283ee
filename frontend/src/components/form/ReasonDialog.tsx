import type * as z from 'zod';
import { useServerForm } from '@/hooks/useServerForm';
import type { Telling } from '@/hooks/useWrite';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { SaveButton } from './SaveButton';
import { TextField } from './TextField';

interface ReasonDialogProps<Clean> extends Telling<unknown> {
  title: string;
  message: string;
  reasonLabel: string;
  confirmLabel: string;
  schema: z.ZodType<Clean, { reason?: string }>;
  send: (values: Clean) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms an action that is put on record with its reason. */
export function ReasonDialog<Clean extends { reason?: string }>(props: ReasonDialogProps<Clean>) {
  const { title, message, reasonLabel, confirmLabel, schema, send, onClose, ...telling } = props;
  const form = useServerForm({ schema, defaultValues: { reason: '' }, send, onDone: onClose, ...telling });
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{message}</Text>
      <TextField form={form} name="reason" label={reasonLabel} last />
      <SaveButton form={form} danger label={confirmLabel} />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
