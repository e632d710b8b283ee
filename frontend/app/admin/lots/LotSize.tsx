import { lotInput, type Lot } from '@lotkeeper/core';
import { changeLot, useLotMap } from '@/api/lots';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { Text } from '@/components/ui/Text';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenOf } from '../../routes';
import { LotFields } from './LotFields';

const TITLE = 'Name and size';

function SizeForm({ lot: { id, name, rows, cols }, onDone }: { lot: Lot; onDone: () => void }) {
  const form = useServerForm({
    schema: lotInput,
    defaultValues: { name, rows, cols },
    send: (changes) => changeLot(id, changes),
    onDone,
  });
  return (
    <FormScreen form={form} title={TITLE} subtitle={name}>
      <LotFields form={form} />
      <Text ink="secondary">
        Labels never change. A space that falls outside the new size keeps its history, and must be free first.
      </Text>
      <SaveButton form={form} label="Save" />
    </FormScreen>
  );
}

export function LotSize({ navigation, route }: ScreenOf<'LotSize'>) {
  return (
    <LoadedScreen title={TITLE} source={useLotMap(route.params.id)}>
      {({ lot }) => <SizeForm lot={lot} onDone={navigation.goBack} />}
    </LoadedScreen>
  );
}
