import { isolate } from '@lotkeeper/core';
import { changeLot, useArchivedLots, useLots } from '@/api/lots';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListScreen } from '@/components/ui/ListScreen';
import { MenuRow } from '@/components/ui/MenuRow';
import { NoLots } from '@/components/lots/NoLots';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useMoney } from '@/hooks/useMember';
import { counted, dotted } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

function ArchivedLots() {
  const lots = useArchivedLots().data;
  const restore = useAction((id: string) => changeLot(id, { archived: false }), undefined, {
    what: 'Restoring the lot',
    success: ({ name }) => `${isolate(name)} is restored`,
  });
  if (!lots?.length) return null;
  return (
    <Card title="Archived">
      {lots.map(({ id, name }) => (
        <Row key={id}>
          <Text style={layout.grow}>{name}</Text>
          <Button
            writes
            variant="text"
            label="Restore"
            description={`Restore ${name}`}
            onPress={() => restore.run(id)}
          />
        </Row>
      ))}
    </Card>
  );
}

export function Lots({ navigation }: ScreenOf<'Lots'>) {
  const lots = useLots();
  const money = useMoney();
  return (
    <ListScreen
      title="Lots"
      source={lots}
      items={lots.data}
      keyOf={({ id }) => id}
      footer={<ArchivedLots />}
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
