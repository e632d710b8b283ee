import type { Assignment } from '@lotkeeper/core';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useAssignments, useOwnRunning } from '@/api/assignments';
import { useLots } from '@/api/lots';
import { useDebounced } from '@/hooks/useDebounced';
import { useMember } from '@/hooks/useMember';
import { dotted, vehicleName } from '@/utils/wording';
import { Callout } from '@/components/ui/Callout';
import { DealerField } from '@/components/dealers/DealerField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Picker } from '@/components/form/Picker';
import type { VehicleForm } from './VehicleDetails';

const NOT_PARKED = { value: '', label: 'Not parked yet', detail: 'Saved as off lot' };

/** Only staff can replace a vehicle. */
export function ReplacementWarning({ assignment }: { assignment: Assignment | undefined }) {
  if (!useMember().staff || !assignment?.vehicle) return null;
  return <Callout tone="amber" text={`It replaces the ${vehicleName(assignment.vehicle)}. The clock keeps running.`} />;
}

interface ChoiceProps {
  form: VehicleForm;
  candidates: Assignment[] | undefined;
  /** The assignment to start with, or '' for none. Undefined leaves it to the user. */
  obvious: string | undefined;
  onSearch?: (text: string) => void;
}

function Choice({ form, candidates, obvious, onSearch }: ChoiceProps) {
  const { staff } = useMember();
  const lots = useLots().data ?? [];
  const { value, onChange } = useController({ control: form.control, name: 'assignmentId' }).field;
  const [picked, setPicked] = useState<Assignment>();
  const chosen = candidates?.find(({ id }) => id === value) ?? (picked?.id === value ? picked : undefined);

  useEffect(() => {
    if (value === undefined && obvious !== undefined) onChange(obvious);
  }, [value, obvious, onChange]);

  // Every lot has its own A2.
  const labelOf = ({ spaceLabel, lotId, dealerName }: Assignment) =>
    dotted(spaceLabel, lots.length > 1 && lots.find(({ id }) => id === lotId)?.name, staff && dealerName);
  const options = candidates?.map((one) => ({ value: one.id, label: labelOf(one), detail: vehicleName(one.vehicle) }));
  function choose(id: string) {
    setPicked(candidates?.find((one) => one.id === id));
    onChange(id);
  }
  return (
    <>
      <FieldFrame label="Space" hint={value === undefined ? 'Choose where this vehicle is parked' : undefined}>
        <Picker
          label="Space"
          icon="grid-outline"
          options={options && [...options, NOT_PARKED]}
          value={value}
          valueLabel={chosen && labelOf(chosen)}
          onSearch={onSearch}
          onChange={choose}
        />
      </FieldFrame>
      <ReplacementWarning assignment={chosen} />
      {staff && value === NOT_PARKED.value && <DealerField passing form={form} name="dealerId" />}
    </>
  );
}

const withoutVehicle = (assignments: Assignment[] | undefined) => assignments?.filter(({ vehicle }) => !vehicle);
const onlyOne = (assignments: Assignment[] | undefined) => (assignments?.length === 1 ? assignments[0]?.id : undefined);

function DealerChoice({ form }: { form: VehicleForm }) {
  const running = useOwnRunning();
  const empty = running.isFetchedAfterMount ? withoutVehicle(running.data) : undefined;
  return <Choice form={form} candidates={empty} obvious={empty?.length === 0 ? NOT_PARKED.value : onlyOne(empty)} />;
}

function StaffChoice({ form }: { form: VehicleForm }) {
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim()) || undefined;
  const list = useAssignments({ status: 'active', q });
  const newest = list.data?.items;
  const emptyFirst = newest && [...newest].sort((one, other) => Number(!!one.vehicle) - Number(!!other.vehicle));
  const obvious = q || list.isStale ? undefined : onlyOne(withoutVehicle(newest));
  return <Choice form={form} candidates={emptyFirst} obvious={obvious} onSearch={setSearch} />;
}

/** Which running assignment a scanned vehicle is for. */
export function SpaceForVehicle({ form }: { form: VehicleForm }) {
  return useMember().staff ? <StaffChoice form={form} /> : <DealerChoice form={form} />;
}
