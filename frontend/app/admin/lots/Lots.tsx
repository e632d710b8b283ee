import { useLots } from '@/api/lots';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListScreen } from '@/components/ui/ListScreen';
import { MenuRow } from '@/components/ui/MenuRow';
import { NoLots } from '@/components/lots/NoLots';
import { useMoney } from '@/hooks/useMember';
import { counted, dotted } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

export function Lots({ navigation }: ScreenOf<'Lots'>) {
  const lots = useLots();
  const money = useMoney();
  return (
    <ListScreen
      title="Lots"
      source={lots}
      items={lots.data}
      keyOf={({ id }) => id}
      empty={<NoLots />}
      renderItem={({ id, name, rows, cols, terms }) => (
        <Card>
          <MenuRow
            title={name}
            detail={dotted(
              `${rows} × ${cols}`,
              `${counted(terms.includedDays, 'day')} included`,
              `${money(terms.rate)} a day`,
            )}
            onPress={() => navigation.navigate('LotEditor', { id })}
          />
        </Card>
      )}
    >
      {!!lots.data?.length && (
        <Button writes icon="add" label="Create lot" onPress={() => navigation.navigate('NewLot')} />
      )}
    </ListScreen>
  );
}
