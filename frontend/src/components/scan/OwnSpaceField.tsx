import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useOwnRunning } from '@/api/assignments';
import { useLots } from '@/api/lots';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Picker } from '@/components/form/Picker';
import { dotted } from '@/utils/wording';
import type { ScanForm } from './scanForm';

const NOT_PARKED = { value: '', label: 'Not parked yet', detail: 'Saved as off lot' };

/** Which of a Dealer's spaces with no vehicle a scanned one is in. */
export function OwnSpaceField({ form }: { form: ScanForm }) {
  const severalLots = (useLots().data?.length ?? 0) > 1;
  const running = useOwnRunning();
  const { value, onChange } = useController({ control: form.control, name: 'assignmentId' }).field;
  const spaces = (running.isFetchedAfterMount ? running.data : undefined)
    ?.filter(({ vehicle }) => !vehicle)
    .map((stay) => ({
      value: stay.id,
      label: dotted(stay.spaceLabel, severalLots && stay.lotName),
      detail: dotted(stay.description, stay.stockNumber),
    }));
  const obvious = spaces && spaces.length <= 1 ? (spaces[0] ?? NOT_PARKED).value : undefined;

  useEffect(() => {
    if (value === undefined && obvious !== undefined) onChange(obvious);
  }, [value, obvious, onChange]);

  return (
    <FieldFrame label="Space" hint={value === undefined ? 'Choose where this vehicle is parked' : undefined}>
      <Picker
        label="Space"
        icon="grid-outline"
        options={spaces && [...spaces, NOT_PARKED]}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
