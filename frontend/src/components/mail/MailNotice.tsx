import { isolate } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useMailHealth } from '@/api/mails';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { counted } from '@/utils/wording';

const MOST_NAMES = 3;

function someNames(dealers: { name: string }[]): string {
  const names = dealers.slice(0, MOST_NAMES).map(({ name }) => isolate(name));
  return names.join(', ') + (dealers.length > MOST_NAMES ? ` and ${dealers.length - MOST_NAMES} more` : '');
}

export const withoutAddressTitle = (count: number) =>
  `${counted(count, 'dealer')} ${count === 1 ? 'has' : 'have'} no address for mail`;

/** For staff. It shows only while something keeps mail from reaching dealers. */
export function MailNotice() {
  const { navigate } = useNavigation();
  const health = useMailHealth().data;
  if (!health) return null;
  const { hasServer, failing, withoutAddress } = health;
  if (hasServer && failing === 0 && withoutAddress.length === 0) return null;

  const open = () => navigate('Mails');
  return (
    <Card edge={failing > 0 ? 'red' : 'amber'} testID="mail-notice">
      {failing > 0 && (
        <MenuRow
          icon="mail-unread-outline"
          title="Mail is failing"
          detail={`${counted(failing, 'mail')} could not be sent`}
          onPress={open}
        />
      )}
      {!hasServer && (
        <MenuRow
          icon="mail-outline"
          title="Mail is not set up"
          detail="Dealers get no fee notices or statements"
          onPress={open}
        />
      )}
      {withoutAddress.length > 0 && (
        <MenuRow
          icon="at-outline"
          title={withoutAddressTitle(withoutAddress.length)}
          detail={someNames(withoutAddress)}
          onPress={open}
        />
      )}
    </Card>
  );
}
