import { useEffect } from 'react';
import { AppState } from 'react-native';
import { savePushToken } from '@/api/session';
import { notifier } from '@/services/notifier';
import { pushService } from '@/services/pushService';
import { useDevice } from '@/store/device';
import { useNotificationAccess } from '@/store/notifications';

// Closing Android's prompt is itself a resume, so asking on resume would ask again at once.
const registerUnasked = async () => ((await notifier.isAllowed()) ? pushService.register() : null);

/** Follows the toggle in Settings and the system's permission, and saves the token on the member. */
export function usePushRegistration(): void {
  const wanted = useDevice((device) => device.notificationsOn);

  useEffect(() => {
    let current = true;
    let savedToken: string | null | undefined;

    async function register(getToken: () => Promise<string | null>) {
      const pushToken = wanted ? await getToken().catch(() => null) : null;
      if (!current) return;
      useNotificationAccess.setState({ allowed: pushToken !== null });
      if (pushToken === savedToken) return;
      // If the server is away, the next resume saves it.
      await savePushToken(pushToken).then(
        () => (savedToken = pushToken),
        () => undefined,
      );
    }

    void register(() => pushService.register());
    // The permission may have been changed in the system's settings meanwhile.
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void register(registerUnasked);
    });
    return () => {
      current = false;
      appState.remove();
    };
  }, [wanted]);
}
