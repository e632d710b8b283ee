import { resetInput } from '@lotkeeper/core';
import { requestReset } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenOf } from '../routes';
import { EntryPage } from './EntryPage';

export function ForgotPassword({ navigation }: ScreenOf<'ForgotPassword'>) {
  const form = useServerForm({ schema: resetInput, defaultValues: { email: '' }, send: requestReset });
  return (
    <EntryPage title="Reset password" intro="We send a link that lets you set a new one. It works for an hour.">
      <TextField form={form} name="email" kind="email" label="E-mail" last />
      <Callout tone="green" text={form.result?.message} />
      <SaveButton form={form} label="Send reset link" />
      <Button variant="text" label="Back to sign in" onPress={() => navigation.popTo('SignIn')} />
    </EntryPage>
  );
}
