import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column, layout } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Sits before the arrow: a badge or an amount. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** A row that leads somewhere. */
export function MenuRow({ title, detail, icon, trailing, disabled, onPress }: MenuRowProps) {
  return (
    <Touchable onPress={onPress} disabled={disabled} style={[layout.row, styles.row]}>
      {icon && <Icon name={icon} size={22} ink="brand" />}
      <Column gap="none" grow>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" ink="secondary">
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.target, gap: spacing.gap } });
