import { signInInput } from '@lotkeeper/core';
import { signIn, useSetup } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import { useServerForm } from '@/hooks/useServerForm';
import { useSession } from '@/store/session';
import type { ScreenOf } from '../routes';
import { EntryPage } from './EntryPage';

export function SignIn({ navigation }: ScreenOf<'SignIn'>) {
  const setup = useSetup();
  const signedOutBecause = useSession((state) => state.signedOutBecause);
  const form = useServerForm({
    schema: signInInput,
    defaultValues: { email: '', password: '' },
    send: signIn,
    what: 'Your sign-in',
    success: null,
  });
  return (
    <EntryPage title="Sign in" intro="The fee on the screen is the fee that is charged.">
      {!!signedOutBecause && !form.formState.isSubmitted && <Callout tone="amber" text={signedOutBecause} />}
      {setup.data?.open && (
        <Card edge="brand" title="This server is new">
          <Text>The first person to sign up creates the organisation and becomes its Admin.</Text>
          <Button label="Sign up" onPress={() => navigation.navigate('SignUp')} />
        </Card>
      )}
      <TextField form={form} name="email" kind="email" label="E-mail" testID="sign-in-email" />
      <TextField form={form} name="password" kind="password" label="Password" testID="sign-in-password" last />
      <SaveButton
        form={form}
        label="Sign in"
        variant={setup.data?.open ? 'outlined' : 'filled'}
        testID="sign-in-submit"
      />
      <Button variant="text" label="Forgot password" onPress={() => navigation.navigate('ForgotPassword')} />
    </EntryPage>
  );
}
