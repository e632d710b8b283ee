import { useEffect } from 'react';
import { AppState } from 'react-native';
import { updateProfile } from '../api/session';
import { pushService } from '../services/pushService';
import { useDevice } from '../store/device';
import { useNotificationAccess } from '../store/notifications';

/** Follows the toggle in Settings and the system's permission, and saves the token on the member. */
export function usePushRegistration(): void {
  const wanted = useDevice((device) => device.notificationsOn);

  useEffect(() => {
    let current = true;
    let savedToken: string | null | undefined;

    async function register() {
      const pushToken = wanted ? await pushService.register().catch(() => null) : null;
      if (!current) return;
      useNotificationAccess.setState({ allowed: pushToken !== null });
      if (pushToken === savedToken) return;
      // If the server is away, the next resume saves it.
      await updateProfile({ pushToken }).then(
        () => (savedToken = pushToken),
        () => undefined,
      );
    }

    void register();
    // The permission may have been changed in the system's settings meanwhile.
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void register();
    });
    return () => {
      current = false;
      appState.remove();
    };
  }, [wanted]);
}
