import { isolate, searchKey, type Dealer } from '@lotkeeper/core';
import type { FieldValues } from 'react-hook-form';
import { createDealer, useDealers } from '@/api/dealers';
import { PickerField, type Option } from '@/components/form/Picker';
import { useBoundField, type BoundProps } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { dotted } from '@/utils/wording';

const toOption = ({ id, name, email, terms }: Dealer): Option => ({
  value: id,
  label: name,
  detail: dotted(email, terms && 'own terms'),
});

interface DealerFieldProps {
  label?: string;
  hint?: string;
  /** Offers no dealer as a choice, under this name. */
  noneLabel?: string;
  /** A dealer that is not offered, such as the one that a car is being taken from. */
  exceptId?: string;
}

/** Chooses an active dealer, or adds one by the name that was searched for. */
export function DealerField<Typed extends FieldValues, Clean>(props: BoundProps<Typed, Clean> & DealerFieldProps) {
  const { label = 'Dealer', hint, noneLabel, exceptId, ...bound } = props;
  const { field } = useBoundField(bound);
  const dealers = useDealers().data;
  const add = useAction(
    (name: string) => createDealer({ name }),
    ({ id }) => field.onChange(id),
    { what: 'The new dealer' },
  );

  const offered = dealers?.filter(({ id, active }) => active && id !== exceptId).map(toOption);
  const chosen = [...(dealers ?? []), add.result].find((dealer) => dealer?.id === field.value);

  function offerToAdd(name: string, close: () => void) {
    const key = searchKey(name);
    if (key === '') return <Text ink="secondary">To add a dealer, type its name.</Text>;
    const known = dealers?.find((dealer) => searchKey(dealer.name) === key);
    if (known) {
      return !known.active && <Text ink="secondary">{known.name} is inactive. Make it active under Dealers.</Text>;
    }
    function addIt() {
      close();
      // Until the reply comes, the form must not save under the dealer that was chosen before.
      field.onChange('');
      add.run(name);
    }
    return <Button writes icon="add" label={`Add “${isolate(name)}” as a dealer`} onPress={addIt} />;
  }

  return (
    <PickerField
      {...bound}
      label={label}
      hint={hint}
      icon="business-outline"
      options={offered && noneLabel ? [{ value: '', label: noneLabel }, ...offered] : offered}
      valueLabel={add.busy ? 'Adding…' : chosen?.name}
      emptyText="There are no dealers yet."
      footer={offerToAdd}
    />
  );
}
