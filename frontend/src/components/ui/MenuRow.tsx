import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '@/store/connection';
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
  /** A tap on it changes something on the server. */
  writes?: boolean;
  onPress: () => void;
}

/** A row that leads somewhere. */
export function MenuRow({ title, detail, icon, trailing, disabled, writes, onPress }: MenuRowProps) {
  const offline = useIsOffline();
  return (
    <Touchable
      onPress={onPress}
      guarded={writes}
      disabled={disabled || (writes && offline)}
      style={[layout.row, styles.row]}
    >
      {icon && <Icon name={icon} size={22} ink="brand" />}
      <Column gap="none" grow>
        <Text variant="cardTitle">{title}</Text>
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
