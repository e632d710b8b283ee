import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones, typography } from '@/theme';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  grow?: boolean;
}

/** The label above a control, and its error or hint beneath. */
export function FieldFrame({ label, hint, error, grow, children }: FieldFrameProps & { children: ReactNode }) {
  return (
    <Column gap="tight" grow={grow}>
      <Text variant="strong">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" ink="red" role="alert">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" ink="secondary">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export const field = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.control,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderWidth: 2, borderColor: colors.brand, paddingHorizontal: spacing.gap - 1 },
  invalid: { borderColor: tones.red.text },
  multiline: { paddingVertical: spacing.gap },
  input: { flex: 1, minWidth: 0, minHeight: sizes.target, color: colors.text, ...typography.input },
});
