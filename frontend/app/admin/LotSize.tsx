import { lotInput, type Lot } from '@lotkeeper/core';
import { changeLot, useLotMap } from '../../src/api/lots';
import { FormScreen } from '../../src/components/form/FormScreen';
import { SaveButton } from '../../src/components/form/SaveButton';
import { LoadedScreen } from '../../src/components/LoadedScreen';
import { Text } from '../../src/components/Text';
import { useServerForm } from '../../src/hooks/useServerForm';
import type { ScreenOf } from '../routes';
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
