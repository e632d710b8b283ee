import { undoInput, type PastImport, type Undo } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { undoImport } from '@/api/imports';
import { FieldFrame } from '@/components/form/FieldFrame';
import { SaveButton } from '@/components/form/SaveButton';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Line } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { usePreview } from '@/hooks/usePreview';
import { useServerForm } from '@/hooks/useServerForm';
import { counted, dotted } from '@/utils/wording';

const reasonAlone = undoInput.pick({ reason: true });
const OPENING_CHOICES = [
  { value: false, label: 'Keep them' },
  { value: true, label: 'Take them back' },
];

function Effects({ plan: { voided, keptStays, balances }, onOpen }: { plan: Undo; onOpen: (id: string) => void }) {
  const money = useMoney();
  return (
    <Column gap="small">
      <Text>
        This voids {counted(voided.length, 'running stay')}: no fee, and the space is free again. Only dealers who have
        paid or been billed for one are told.
      </Text>
      {balances.map(({ dealerId, name, before, after }) => (
        <Line key={dealerId} label={name} detail={`Balance now ${money(before)}`} value={`then ${money(after)}`} />
      ))}
      {keptStays.length > 0 && (
        <Text variant="strong">It keeps {counted(keptStays.length, 'ended stay')}, with what was charged:</Text>
      )}
      {keptStays.map(({ id, spaceLabel, lotName, dealerName }) => (
        <MenuRow key={id} title={dotted(spaceLabel, dealerName)} detail={lotName} onPress={() => onOpen(id)} />
      ))}
    </Column>
  );
}

export function UndoImport({ past, onClose }: { past: PastImport; onClose: () => void }) {
  const { navigate } = useNavigation();
  const [openingBalances, setOpeningBalances] = useState(false);
  const preview = usePreview('undo import', { id: past.id, running: past.running, openingBalances }, () =>
    undoImport(past.id, { reason: 'Preview', openingBalances, dryRun: true }),
  );
  const form = useServerForm({
    schema: reasonAlone,
    defaultValues: { reason: '' },
    send: ({ reason }) => undoImport(past.id, { reason, openingBalances }),
    what: 'Undoing the import',
    success: ({ voided }) => `Import undone: ${counted(voided.length, 'stay')} voided`,
    onDone: onClose,
  });

  function openStay(id: string) {
    onClose();
    navigate('Assignment', { id });
  }
  return (
    <Dialog title="Undo this import?" onClose={onClose}>
      {past.openingBalances > 0 && (
        <FieldFrame label="Its opening balances">
          <Chips
            label="Its opening balances"
            options={OPENING_CHOICES}
            value={openingBalances}
            onChange={setOpeningBalances}
          />
        </FieldFrame>
      )}
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        <Column>
          <Loaded source={preview} blocks={1}>
            {(plan) => <Effects plan={plan} onOpen={openStay} />}
          </Loaded>
          <TextField form={form} name="reason" label="Reason" hint="Dealers see it in each stay's history" />
        </Column>
      </ScrollView>
      <SaveButton
        form={form}
        danger
        label="Undo the import"
        disabled={!preview.ready || (past.running === 0 && !openingBalances)}
      />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
