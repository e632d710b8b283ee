import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, layout } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonProps | false;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  return (
    <Column gap="small" style={styles.empty}>
      <Icon name={icon} size={44} />
      <Text variant="section" style={layout.centredText}>
        {title}
      </Text>
      {!!hint && (
        <Text ink="secondary" style={[layout.centredText, styles.hint]}>
          {hint}
        </Text>
      )}
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', padding: spacing.large },
  hint: { maxWidth: 340, marginBottom: spacing.tight },
});
