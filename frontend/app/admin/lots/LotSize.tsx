import { isolate, lotInput, type Lot } from '@lotkeeper/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { changeLot, useLotMap } from '@/api/lots';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { Button } from '@/components/ui/Button';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useEditForm } from '@/hooks/useEditForm';
import { ask } from '@/store/overlays';
import type { ScreenOf } from '../../routes';
import { LotFields } from './LotFields';

const TITLE = 'Name and size';

function ArchiveButton({ id, name }: Pick<Lot, 'id' | 'name'>) {
  const navigation = useNavigation();
  const archive = useAction(
    () => changeLot(id, { archived: true }),
    () => navigation.dispatch(StackActions.popTo('Lots')),
    {
      what: 'Archiving the lot',
      success: `${isolate(name)} is archived`,
    },
  );
  const confirm = () =>
    ask({
      title: `Archive ${isolate(name)}?`,
      message:
        'It must be empty. It leaves the map and every picker, keeps its history, and can be restored under Lots.',
      confirmLabel: 'Archive',
      onConfirm: archive.run,
    });
  return <Button writes danger variant="outlined" label="Archive lot" busy={archive.busy} onPress={confirm} />;
}

function SizeForm({ lot: { id, name, rows, cols }, onDone }: { lot: Lot; onDone: () => void }) {
  const form = useEditForm({
    schema: lotInput,
    current: { name, rows, cols },
    send: (changes) => changeLot(id, changes),
    what: 'The lot',
    onDone,
  });
  return (
    <FormScreen form={form} title={TITLE} subtitle={name}>
      <LotFields form={form} />
      <Text ink="secondary">
        Labels never change, and gaps are remembered. A space that falls outside the new size keeps its history, and
        must be free first.
      </Text>
      <SaveButton form={form} label="Save" />
      {!form.unsaved && <ArchiveButton id={id} name={name} />}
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
