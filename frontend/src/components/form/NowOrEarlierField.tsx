import { MINUTE_MS, toInstant } from '@lotkeeper/core';
import { useController, type FieldValues } from 'react-hook-form';
import { serverNow } from '@/services/serverClock';
import { Chips } from '@/components/ui/Chips';
import { DateTimeField } from './DateTimeField';
import { FieldFrame } from './FieldFrame';
import type { BoundProps } from './TextField';

interface NowOrEarlierProps<Typed extends FieldValues, Clean> extends BoundProps<Typed, Clean> {
  label: string;
  earlierLabel: string;
  error: string | null;
}

/** Holds nothing for "now", so that the server's clock decides. */
export function NowOrEarlierField<Typed extends FieldValues, Clean>(props: NowOrEarlierProps<Typed, Clean>) {
  const { label, earlierLabel, error, ...bound } = props;
  const { value, onChange } = useController({ control: bound.form.control, name: bound.name }).field;
  const earlier = typeof value === 'string';
  const options = [
    { value: false, label: 'Now' },
    { value: true, label: earlierLabel },
  ];
  function choose(becomesEarlier: boolean) {
    if (becomesEarlier === earlier) return;
    onChange(becomesEarlier ? toInstant(Math.floor(serverNow() / MINUTE_MS) * MINUTE_MS) : undefined);
  }
  return (
    <>
      <FieldFrame label={label}>
        <Chips label={label} options={options} value={earlier} onChange={choose} />
      </FieldFrame>
      {earlier && <DateTimeField {...bound} label={`${label} date and time`} error={error ?? undefined} />}
    </>
  );
}
