import { DEFAULT_TERMS, isolate, lotInput } from '@lotkeeper/core';
import { createLot } from '@/api/lots';
import { FormScreen } from '@/components/form/FormScreen';
import { SaveButton } from '@/components/form/SaveButton';
import { TermsFields } from '@/components/lots/TermsFields';
import { chooseLot } from '@/hooks/useCurrentLot';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenOf } from '../../routes';
import { LotFields } from './LotFields';

export function NewLot({ navigation }: ScreenOf<'NewLot'>) {
  const form = useServerForm({
    schema: lotInput,
    defaultValues: { name: '', rows: '', cols: '', terms: DEFAULT_TERMS },
    send: createLot,
    what: 'The lot',
    success: ({ name }) => `${isolate(name)} is created`,
    onDone({ id }) {
      chooseLot(id);
      navigation.popTo('Tabs', { screen: 'Map' });
    },
  });
  return (
    <FormScreen form={form} title="Create lot" subtitle="Spaces are labelled by row letter and number">
      <LotFields form={form} />
      <TermsFields form={form} />
      <SaveButton form={form} label="Create lot" />
    </FormScreen>
  );
}
