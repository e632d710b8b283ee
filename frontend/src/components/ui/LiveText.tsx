import { useTick } from '@/hooks/useTick';
import { Text, type StyledTextProps } from './Text';

/** A block of text that follows the server's clock. A tick redraws this alone, and only if its words change. */
export function LiveText({ at, ...props }: StyledTextProps & { at: (nowMs: number) => string }) {
  return <Text {...props}>{useTick(at)}</Text>;
}
