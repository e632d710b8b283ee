import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/theme';

interface CheckRowProps {
  title: string;
  detail?: string;
  checked: boolean | 'mixed';
  onChange: (checked: boolean) => void;
}

const ICONS = { true: 'checkbox', false: 'square-outline', mixed: 'remove-circle' } as const;

export function CheckRow({ title, detail, checked, onChange }: CheckRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(checked !== true)}
      style={[layout.row, styles.row]}
    >
      <Icon name={ICONS[`${checked}`]} size={24} ink="brand" />
      <Column gap="none" grow>
        <Text variant="strong">{title}</Text>
        {!!detail && (
          <Text variant="caption" ink="secondary">
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.target, gap: spacing.gap } });
