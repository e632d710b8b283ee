import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipsProps<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Chips<Value>({ label, options, value, onChange }: ChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toEdges}
      contentContainerStyle={styles.group}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <Text variant="strong" ink={chosen ? 'onBrand' : 'text'} numberOfLines={1} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toEdges: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  group: { gap: 6, paddingHorizontal: spacing.gutter },
  chip: {
    minHeight: sizes.target,
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: radii.round + 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { fontSize: 13 },
});
