import { Text as NativeText, type TextProps } from 'react-native';
import { colors, tones, typography, type Tone } from '../theme';

export type Ink = Tone | 'text' | 'secondary' | 'onBrand';

export const inkColor = (ink: Ink) =>
  ink === 'text' || ink === 'secondary' || ink === 'onBrand' ? colors[ink] : tones[ink].text;

export interface StyledTextProps extends TextProps {
  variant?: keyof typeof typography;
  ink?: Ink;
}

export function Text({ variant = 'body', ink = 'text', style, ...props }: StyledTextProps) {
  return (
    <NativeText maxFontSizeMultiplier={2} {...props} style={[typography[variant], { color: inkColor(ink) }, style]} />
  );
}
