import { useLots } from '../../src/api/lots';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { ListScreen } from '../../src/components/ListScreen';
import { MenuRow } from '../../src/components/MenuRow';
import { NoLots } from '../../src/components/NoLots';
import { useMoney } from '../../src/hooks/useMember';
import { counted, dotted } from '../../src/utils/wording';
import type { ScreenOf } from '../routes';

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
