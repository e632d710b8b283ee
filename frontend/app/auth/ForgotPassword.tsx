import { resetInput } from '@lotkeeper/core';
import { requestReset } from '../../src/api/session';
import { Button } from '../../src/components/Button';
import { Callout } from '../../src/components/Callout';
import { SaveButton } from '../../src/components/form/SaveButton';
import { TextField } from '../../src/components/form/TextField';
import { useServerForm } from '../../src/hooks/useServerForm';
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
