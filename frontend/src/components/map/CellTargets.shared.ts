import { colors, radii, typography } from '@/theme';

export interface CellTarget {
  key: number;
  left: number;
  top: number;
  label: string | undefined;
  description: string;
  held?: boolean;
  onPress: () => void;
}

export interface CellTargetsProps {
  targets: CellTarget[];
  size: number;
}

export const LABEL_STYLE = {
  position: 'absolute',
  borderRadius: radii.badge,
  color: colors.text,
  fontSize: typography.strong.fontSize,
  fontWeight: typography.strong.fontWeight,
  textAlign: 'center',
} as const;

/** Keeps the label above the cell's marks. */
export const labelPadding = (size: number) => ({ paddingTop: size * 0.18, paddingBottom: size * 0.42 });
