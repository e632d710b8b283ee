import { setPasswordInput } from '@lotkeeper/core';
import { useCallback, useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { setPassword } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { SaveButton } from '@/components/form/SaveButton';
import { useServerForm } from '@/hooks/useServerForm';
import { useSession } from '@/store/session';
import { APP_SCHEME, type ScreenOf } from '../routes';
import { EntryPage } from './EntryPage';
import { NewPasswordField } from './NewPasswordField';

const passwordInput = setPasswordInput.pick({ password: true });

export function SetPassword({ navigation, route }: ScreenOf<'SetPassword'>) {
  const token = route.params?.token ?? '';
  const member = useSession(({ session }) => session?.me.member);
  const home = useSession(({ session }) =>
    session ? (session.me.member ? 'Member' : 'CreateOrganisation') : 'SignIn',
  );
  const goHome = useCallback(() => navigation.reset({ routes: [{ name: home }] }), [navigation, home]);
  const form = useServerForm({
    schema: passwordInput,
    defaultValues: { password: '' },
    send: ({ password }) => setPassword({ token, password }).then(() => true),
  });

  // The member's screens exist only once the new sign-in has been drawn.
  useEffect(() => {
    if (form.result) goHome();
  }, [form.result, goHome]);

  const leave = <Button variant="text" label={member ? 'Cancel' : 'Back to sign in'} onPress={goHome} />;
  if (!token) {
    return (
      <EntryPage title="This link is incomplete" intro="Open it again from the e-mail, or copy all of it.">
        {leave}
      </EntryPage>
    );
  }

  const intro = member
    ? `This device is signed in as ${member.email}. Going on signs it in as the person this link was sent to.`
    : 'Choose a password for your account. The link works once.';
  return (
    <EntryPage title="Set password" intro={intro}>
      <NewPasswordField form={form} name="password" />
      <SaveButton form={form} label="Set password" />
      {Platform.OS === 'web' && (
        <Button
          variant="outlined"
          label="Open in app"
          onPress={() => void Linking.openURL(`${APP_SCHEME}set-password?token=${encodeURIComponent(token)}`)}
        />
      )}
      {leave}
    </EntryPage>
  );
}
