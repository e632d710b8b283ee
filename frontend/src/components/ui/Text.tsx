import { Children, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { inks, typography, type Ink } from '@/theme';
import { keepInOrder } from '@/utils/keepInOrder';
import { styleEach } from './styleEach';

export interface StyledTextProps extends TextProps {
  variant?: keyof typeof typography;
  ink?: Ink;
}

const inOrder = (part: ReactNode) => (typeof part === 'string' ? keepInOrder(part) : part);

/** All words on screen pass through here, so no name can turn round the figure beside it. */
export function Text({ variant = 'body', ink = 'text', style, children, ...props }: StyledTextProps) {
  return (
    <NativeText maxFontSizeMultiplier={2} {...props} style={[styles.ours, variants[variant], inked[ink], style]}>
      {Array.isArray(children) ? Children.map(children, inOrder) : inOrder(children)}
    </NativeText>
  );
}

const styles = StyleSheet.create({ ours: { writingDirection: 'ltr' } });
const variants = StyleSheet.create(typography);
const inked = styleEach(inks, (color) => ({ color }));
