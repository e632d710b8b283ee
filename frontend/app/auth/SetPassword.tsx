import { setPasswordInput } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { hasCode } from '@/api/client';
import { setPassword, useLinkOwner } from '@/api/session';
import { SaveButton } from '@/components/form/SaveButton';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { NotLoaded } from '@/components/ui/Loaded';
import { useServerForm } from '@/hooks/useServerForm';
import { useSession } from '@/store/session';
import { APP_SCHEME, type ScreenOf } from '../routes';
import { EntryPage } from './EntryPage';
import { NewPasswordField } from './NewPasswordField';

const passwordInput = setPasswordInput.pick({ password: true });

function DeadLink({ children }: { children: ReactNode }) {
  const { reset } = useNavigation();
  const askAgain = () => reset({ index: 1, routes: [{ name: 'SignIn' }, { name: 'ForgotPassword' }] });
  const signedIn = useSession(({ session }) => session !== null);
  return (
    <EntryPage
      title="This link no longer works"
      intro="The link has expired or was already used. If you have set a password, sign in with it."
    >
      {!signedIn && <Button label="Ask for a new link" onPress={askAgain} />}
      {children}
    </EntryPage>
  );
}

function LinkPage({ token, onSignedIn, children }: { token: string; onSignedIn: () => void; children: ReactNode }) {
  const link = useLinkOwner(token);
  const email = link.data?.email ?? '';
  const signedInAs = useSession(({ session }) => session?.me.member?.email);
  const form = useServerForm({
    schema: passwordInput,
    defaultValues: { password: '' },
    send: ({ password }) => setPassword({ token, email, password }).then(() => true),
    what: 'The password',
  });

  // The member's screens exist only once the new sign-in has been drawn.
  useEffect(() => {
    if (form.result) onSignedIn();
  }, [form.result, onSignedIn]);

  if (!link.data) {
    if (hasCode(link.error, 'bad_link')) return <DeadLink>{children}</DeadLink>;
    return (
      <EntryPage title="Set password" intro="Checking the link.">
        <NotLoaded source={link} blocks={1} />
        {children}
      </EntryPage>
    );
  }
  return (
    <EntryPage title="Set password" intro={`Choose a password for ${email}. The link works once.`}>
      {!!signedInAs && signedInAs !== email && (
        <Callout tone="amber" text={`This device is signed in as ${signedInAs}. Going on signs it in as ${email}.`} />
      )}
      <NewPasswordField form={form} name="password" />
      <SaveButton form={form} label="Set password" />
      {Platform.OS === 'web' && (
        <Button
          variant="outlined"
          label="Open in app"
          onPress={() => void Linking.openURL(`${APP_SCHEME}set-password?token=${encodeURIComponent(token)}`)}
        />
      )}
      {children}
    </EntryPage>
  );
}

export function SetPassword({ navigation, route }: ScreenOf<'SetPassword'>) {
  const token = route.params?.token;
  const home = useSession(({ session }) =>
    session ? (session.me.member ? 'Member' : 'CreateOrganisation') : 'SignIn',
  );
  const goHome = useCallback(() => navigation.reset({ routes: [{ name: home }] }), [navigation, home]);
  const leave = <Button variant="text" label={home === 'Member' ? 'Cancel' : 'Back to sign in'} onPress={goHome} />;
  if (!token) {
    return (
      <EntryPage title="This link is incomplete" intro="Open it again from the e-mail, or copy all of it.">
        {leave}
      </EntryPage>
    );
  }
  return (
    <LinkPage key={token} token={token} onSignedIn={goHome}>
      {leave}
    </LinkPage>
  );
}
