import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { inks, typography, type Ink } from '@/theme';
import { styleEach } from './styleEach';

export interface StyledTextProps extends TextProps {
  variant?: keyof typeof typography;
  ink?: Ink;
}

export function Text({ variant = 'body', ink = 'text', style, ...props }: StyledTextProps) {
  return <NativeText maxFontSizeMultiplier={2} {...props} style={[variants[variant], inked[ink], style]} />;
}

const variants = StyleSheet.create(typography);
const inked = styleEach(inks, (color) => ({ color }));
