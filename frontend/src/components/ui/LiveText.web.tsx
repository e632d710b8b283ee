import { useLayoutEffect, useRef } from 'react';
import { useScreenTicker } from '@/hooks/useTick';
import { tickNow } from '@/services/ticker';
import { keepInOrder } from '@/utils/keepInOrder';
import { Text, type StyledTextProps } from './Text';

// Digits are all one width, so the same words with zeros hold the room, and a tick lays out nothing around them.
const RULES = `
.live-text { display: block; position: relative }
.live-text::before { content: attr(data-shape); visibility: hidden }
.live-text > span { position: absolute; inset: 0 -2px 0 0 }
.live-text > span > span { display: block; width: 100%; height: 100%; contain: size layout }`;

/** A tick writes the words straight into the page: React's walk down to them would cost more than all the rest. */
export function LiveText({ at, ...props }: StyledTextProps & { at: (nowMs: number) => string }) {
  const onScreenTick = useScreenTicker();
  const room = useRef<HTMLSpanElement>(null);
  const holder = useRef<HTMLSpanElement>(null);

  useLayoutEffect(() => {
    function write() {
      const words = keepInOrder(at(tickNow()));
      if (!room.current || !holder.current || words === holder.current.textContent) return;
      holder.current.textContent = words;
      const shape = words.replace(/\d/g, '0');
      if (shape !== room.current.dataset.shape) room.current.dataset.shape = shape;
    }
    write();
    return onScreenTick(write);
  }, [at, onScreenTick]);

  return (
    <Text {...props}>
      <style href="live-text" precedence="default">
        {RULES}
      </style>
      <span ref={room} className="live-text">
        <span>
          <span ref={holder} />
        </span>
      </span>
    </Text>
  );
}
