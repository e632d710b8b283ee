import { signUpInput } from '@lotkeeper/core';
import { signUp, useSetup } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenOf } from '../routes';
import { EntryPage } from './EntryPage';
import { NewPasswordField } from './NewPasswordField';

export function SignUp({ navigation }: ScreenOf<'SignUp'>) {
  const setup = useSetup();
  const form = useServerForm({
    schema: signUpInput,
    defaultValues: { displayName: '', email: '', password: '', setupCode: '' },
    send: signUp,
    what: 'Your account',
    success: null,
  });
  return (
    <EntryPage title="Sign up" intro="This account becomes the Admin. Everyone else joins by invitation.">
      {setup.data?.needsCode && (
        <TextField
          form={form}
          name="setupCode"
          kind="code"
          label="Setup code"
          hint="The server printed it when it started"
        />
      )}
      <TextField form={form} name="displayName" kind="name" icon="person-outline" label="Your name" />
      <TextField form={form} name="email" kind="email" label="E-mail" />
      <NewPasswordField form={form} name="password" />
      <SaveButton form={form} label="Create account" />
      <Button variant="text" label="Back to sign in" onPress={() => navigation.popTo('SignIn')} />
    </EntryPage>
  );
}
