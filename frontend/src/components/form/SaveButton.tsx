import { Button, type ButtonProps } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';

export interface SavingForm {
  submit: () => void;
  busy: boolean;
  problem: string | undefined;
}

/** A form's main button, under any refusal that belongs to no one field. */
export function SaveButton({ form, ...button }: { form: SavingForm } & Omit<ButtonProps, 'onPress'>) {
  return (
    <>
      <Callout testID="problem" text={form.problem} />
      <Button writes busy={form.busy} onPress={form.submit} {...button} />
    </>
  );
}
