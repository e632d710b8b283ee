import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOffline } from '@/store/connection';
import { colors, inks, radii, sizes, spacing, tones, type Ink } from '@/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  icon?: IconName;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** It changes something on the server, or leads to a form that does, so it is guarded, and disabled offline. */
  writes?: boolean;
  /** It ignores the second tap of a double tap. */
  guarded?: boolean;
  grow?: boolean;
  /** For a screen reader, where the label alone is not enough. */
  description?: string;
  testID?: string;
}

export function Button({ label, variant = 'filled', icon, danger, busy, writes, ...props }: ButtonProps) {
  const offline = useIsOffline();
  const accent = danger ? tones.red.text : colors.brand;
  const ink: Ink = variant === 'filled' ? 'onBrand' : danger ? 'red' : 'brand';
  const look = {
    backgroundColor: { filled: accent, outlined: colors.surface, text: colors.clear }[variant],
    borderColor: variant === 'text' ? colors.clear : accent,
  };
  return (
    <Touchable
      testID={props.testID}
      aria-label={props.description ?? label}
      onPress={props.onPress}
      guarded={props.guarded ?? writes}
      busy={busy}
      disabled={!busy && (props.disabled || (writes && offline))}
      style={[styles.button, variant === 'text' && styles.text, look, props.grow && layout.grow]}
    >
      {busy ? <ActivityIndicator aria-hidden color={inks[ink]} /> : icon && <Icon name={icon} ink={ink} />}
      <Text variant="cardTitle" ink={ink} style={[layout.centredText, layout.shrink]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress'> {
  icon: IconName;
  ink?: Ink;
  outlined?: boolean;
}

export function IconButton({ label, icon, ink = 'brand', outlined, onPress }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.iconButton, outlined && styles.outlinedIcon]}>
      <Icon name={icon} size={24} ink={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: sizes.control,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tight,
    borderRadius: radii.card,
    borderWidth: 2,
  },
  text: { minHeight: sizes.target, paddingHorizontal: spacing.tight },
  iconButton: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
  outlinedIcon: {
    width: 56,
    height: sizes.control,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.surface,
  },
});
