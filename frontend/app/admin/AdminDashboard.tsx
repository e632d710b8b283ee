import { useNavigation } from '@react-navigation/native';
import { useSummary } from '@/api/assignments';
import { useBalances } from '@/api/ledger';
import { useMembers } from '@/api/members';
import { Card, Rule } from '@/components/ui/Card';
import { BalanceHero } from '@/components/finance/BalanceHero';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { NoLots } from '@/components/lots/NoLots';
import { TimeZoneNotice } from '@/components/people/TimeZoneNotice';
import { BackupCard } from '@/components/site/BackupCard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCurrentLot, useMapAhead } from '@/hooks/useCurrentLot';
import { useMember } from '@/hooks/useMember';
import { MoreButton } from '../manager/MoreSheet';
import { NoCars } from '../manager/NoCars';
import { StaffNotices } from '../manager/StaffNotices';

interface TileProps {
  icon: IconName;
  label: string;
  count: number | undefined;
  onPress: () => void;
}

function Tile({ icon, label, count, onPress }: TileProps) {
  return (
    <Column grow>
      <Card onPress={onPress}>
        <Row style={layout.spread}>
          <Column gap="none">
            <Text variant="statistic">{count ?? '–'}</Text>
            <Text ink="secondary">{label}</Text>
          </Column>
          <Icon name={icon} size={28} ink="brand" />
        </Row>
      </Card>
    </Column>
  );
}

export function AdminDashboard() {
  const { navigate } = useNavigation();
  const { organisation } = useMember();
  const balances = useBalances();
  const {
    lots: { data: lots },
    lot,
  } = useCurrentLot();
  const users = useMembers().data?.filter(({ active }) => active).length;
  const summary = useSummary().data;
  useMapAhead(!!summary);
  const parked = summary && summary.included + summary.grace + summary.overtime;

  return (
    <Screen title="Dashboard" subtitle={organisation.name} source={balances} accessory={<MoreButton />}>
      {lots?.length === 0 && (
        <Card>
          <NoLots />
        </Card>
      )}
      {lot && parked === 0 && (
        <Card>
          <NoCars lotId={lot.id} />
        </Card>
      )}
      <Card edge="brand">
        <MenuRow
          icon="timer-outline"
          title="Time on lot"
          detail={summary && `${summary.overtime} in overtime, ${summary.grace} in grace, ${summary.included} included`}
          onPress={() => navigate('TimeOnLot')}
        />
      </Card>
      <BalanceHero
        label="Total outstanding"
        balances={balances}
        link={{ label: 'Finance', onPress: () => navigate('Finance') }}
      />
      <TimeZoneNotice />
      <StaffNotices />
      <Row gap="gap">
        <Tile icon="grid-outline" label="Lots" count={lots?.length} onPress={() => navigate('Lots')} />
        <Tile icon="people-outline" label="Users" count={users} onPress={() => navigate('Users')} />
      </Row>
      <Card>
        <MenuRow
          icon="pricetag-outline"
          title="Rental terms"
          detail="Included days, grace and the daily rate"
          onPress={() => navigate('RentalTerms')}
        />
        <Rule />
        <MenuRow
          icon="person-add-outline"
          title="Invite someone"
          detail="A Dealer, a Manager or an Admin"
          onPress={() => navigate('Invite')}
        />
      </Card>
      <BackupCard />
    </Screen>
  );
}
