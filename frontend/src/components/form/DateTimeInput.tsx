import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import { Platform, View } from 'react-native';
import { serverNow } from '@/services/serverClock';
import { colors } from '@/theme';
import { day, weekdayAndTime } from '@/utils/formatTime';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { field } from './FieldFrame';

export function DateTimeInput({ label, valueMs, onChange, days }: DateTimeInputProps) {
  const value = new Date(valueMs);
  const limits = { minimumDate: days?.first, maximumDate: days?.last ?? new Date(serverNow()) };
  const choose = (_event: unknown, chosen: Date) => onChange(startOfMinute(chosen).getTime());

  if (Platform.OS === 'ios') {
    return (
      <View style={field.box}>
        <Icon name="calendar-outline" />
        <DateTimePicker
          accessibilityLabel={label}
          mode={days ? 'date' : 'datetime'}
          display="compact"
          themeVariant="light"
          accentColor={colors.brand}
          value={value}
          {...limits}
          onValueChange={choose}
        />
      </View>
    );
  }

  // Android has no picker for both, so the day comes first and then the time.
  const pickTime = (_event: unknown, day: Date) =>
    DateTimePickerAndroid.open({ mode: 'time', is24Hour: true, value: day, onValueChange: choose });
  const pickDay = () =>
    DateTimePickerAndroid.open({ mode: 'date', value, ...limits, onValueChange: days ? choose : pickTime });
  const shown = (days ? day : weekdayAndTime)(valueMs, serverNow());
  return (
    <Touchable aria-label={`${label}: ${shown}`} onPress={pickDay} style={field.box}>
      <Icon name="calendar-outline" />
      <Text variant="input">{shown}</Text>
    </Touchable>
  );
}
