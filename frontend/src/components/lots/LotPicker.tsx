import type { Lot } from '@lotkeeper/core';
import { Picker } from '@/components/form/Picker';

interface LotPickerProps {
  lots: Lot[] | undefined;
  value: string | undefined;
  onChange: (lotId: string) => void;
  /** Offers "All lots" too, as an empty id. */
  withAll?: boolean;
}

/** Shows only where there is a choice. */
export function LotPicker({ lots = [], value = '', onChange, withAll }: LotPickerProps) {
  if (lots.length < 2) return null;
  const options = lots.map(({ id, name }) => ({ value: id, label: name }));
  if (withAll) options.unshift({ value: '', label: 'All lots' });
  return <Picker label="Lot" icon="map-outline" options={options} value={value} onChange={onChange} />;
}
