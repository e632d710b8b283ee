import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';
import { colors, sizes, typography, webFont } from '@/theme';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { field } from './FieldFrame';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: sizes.target,
  border: 0,
  background: colors.clear,
  color: colors.text,
  font: `${typography.input.fontSize}px ${webFont}`,
  outline: 0,
};

export function DateTimeInput({ label, valueMs, onChange, days }: DateTimeInputProps) {
  const [focused, setFocused] = useState(false);
  const pattern = days ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm";
  return (
    <View style={[field.box, focused && field.focused]}>
      <input
        type={days ? 'date' : 'datetime-local'}
        min={days?.first && format(days.first, pattern)}
        max={days && format(days.last, pattern)}
        aria-label={label}
        // Left to itself, so that a half-typed date is not overwritten.
        defaultValue={Number.isNaN(valueMs) ? '' : format(valueMs, pattern)}
        onChange={({ target }) => onChange(parseISO(target.value).getTime())}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={INPUT_STYLE}
      />
    </View>
  );
}
