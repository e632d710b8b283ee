import { ROW_STATUSES, type Decimal, type Lot, type RowCounts } from '@lotkeeper/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { askBeforeLosing } from '@/components/form/FormScreen';
import { ChooseFile } from '@/components/imports/ChooseFile';
import { ImportPreview } from '@/components/imports/ImportPreview';
import { OpeningBalances } from '@/components/imports/OpeningBalances';
import { useImportDraft, type LoadedFile } from '@/components/imports/useImportDraft';
import { NoLots } from '@/components/lots/NoLots';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { chooseLot, useCurrentLot } from '@/hooks/useCurrentLot';
import { useWorkInHand } from '@/hooks/useWorkInHand';
import { counted } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

interface StepsProps {
  file: LoadedFile;
  lots: Lot[];
  lotId: string;
  onDiscard: () => void;
}

function Steps({ file, lots, lotId, onDiscard }: StepsProps) {
  const navigation = useNavigation();
  const draft = useImportDraft(file, lotId);
  const [agreed, setAgreed] = useState<RowCounts>();
  const [typedByName, setTyped] = useState(new Map<string, string>());
  const onType = useCallback((name: string, typed: string) => setTyped((all) => new Map(all).set(name, typed)), []);
  const saved = useRef(false);

  const { run, busy, refusal } = useAction(
    (openingBalances: Record<string, Decimal>) =>
      draft.send({ openingBalances, skipBad: true, expectedCounts: agreed }),
    () => {
      saved.current = true;
      chooseLot(draft.choices.lotId);
      navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
    },
    {
      what: 'The import',
      success: ({ counts }) => (counts.new > 0 ? `Imported ${counted(counts.new, 'car')}` : 'Opening balances saved'),
    },
  );

  // A preview that has changed since it was agreed to is shown again.
  const plan = draft.preview.data;
  const atLastStep = plan !== undefined && ROW_STATUSES.every((status) => plan.counts[status] === agreed?.[status]);
  const { columns, dealers } = draft.choices;
  const work = { unsaved: typedByName.size > 0 || !!columns || !!dealers, isSaving: () => busy || saved.current };
  usePreventRemove(!busy && (atLastStep || work.unsaved), ({ data }) => {
    if (atLastStep && ['GO_BACK', 'POP'].includes(data.action.type)) setAgreed(undefined);
    else askBeforeLosing(work, () => navigation.dispatch(data.action));
  });

  if (atLastStep) {
    return (
      <OpeningBalances {...{ draft, plan, typedByName, onType, busy }} refusal={refusal?.message} onImport={run} />
    );
  }
  return (
    <ImportPreview
      draft={draft}
      lots={lots}
      onAgree={({ counts }) => setAgreed(counts)}
      onDiscard={() => askBeforeLosing(work, onDiscard)}
    />
  );
}

export function NewImport({ route, navigation }: ScreenOf<'NewImport'>) {
  const { lots, lot: current } = useCurrentLot();
  const lot = lots.data?.find(({ id }) => id === route.params?.lotId) ?? current;
  const [file, setFile] = useState<LoadedFile>();
  useWorkInHand(file !== undefined);
  if (file && lot && lots.data) {
    return <Steps file={file} lots={lots.data} lotId={lot.id} onDiscard={() => setFile(undefined)} />;
  }
  const openPast = () => navigation.navigate('Imports', undefined, { pop: true });
  return (
    <Screen
      title="Import cars"
      subtitle={lot?.name}
      source={lots}
      accessory={<Button variant="text" label="Past imports" onPress={openPast} />}
    >
      <Loaded source={lots}>{() => (lot ? <ChooseFile onLoad={setFile} /> : <NoLots />)}</Loaded>
    </Screen>
  );
}
