import type { Lot } from '@lotkeeper/core';
import { spacing } from '@/theme';

export type Cell = { row: number; col: number };
export type Room = { width: number; height: number };

export const MARGIN = spacing.gutter;

/** A cell is wider than a thumb, and a gap parts it from the next. */
export const GAP = 6;
export const SMALLEST_PITCH = 56;
const LARGEST_PITCH = 96;

/** Fills the width where the lot is narrow, and scrolls where it is not. */
export function pitchFor(cols: number, width: number): number {
  return Math.max(SMALLEST_PITCH, Math.min(LARGEST_PITCH, Math.floor((width + GAP) / cols)));
}

export function fitsIn({ width, height }: Room, { rows, cols }: Lot): boolean {
  const pitch = pitchFor(cols, width - 2 * MARGIN);
  return cols * pitch - GAP <= width - 2 * MARGIN && rows * pitch - GAP <= height - MARGIN;
}

/** Rows or columns, counted from 1. */
export interface Span {
  first: number;
  last: number;
}

/** Those in view, with `spare` more on each side. */
export function spanInView(firstInView: number, length: number, pitch: number, count: number, spare: number): Span {
  return {
    first: Math.max(1, firstInView - spare),
    last: Math.min(count, firstInView - 1 + Math.ceil(length / pitch) + spare),
  };
}

export function roundedBox(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = (dx: number, dy: number) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const across = width - 2 * radius;
  const down = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
    `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`
  );
}

/** Small marks, each drawn around the point x, y. */
export const MARKS = {
  car: (x: number, y: number) => `M${x - 8} ${y + 4}v-4l2.5-1 2-3.5h7l2 3.5 2.5 1v4h-2v1.5h-3v-1.5h-6v1.5h-3v-1.5z`,
  bolt: (x: number, y: number) => `M${x + 1.5} ${y - 6}l-6 7h3.5l-1 5 6-7h-3.5z`,
  hourglass: (x: number, y: number) => `M${x - 4.5} ${y - 5}h9l-3.7 5 3.7 5h-9l3.7-5z`,
  tick: (x: number, y: number) => `M${x - 6} ${y}l2-2 2.5 2.5 5.5-5.5 2 2-7.5 7.5z`,
  warning: (x: number, y: number) => `M${x - 1.5} ${y - 6}h3v7.5h-3zm0 9h3v3h-3z`,
  rising: (x: number, y: number) => `M${x - 6} ${y + 5}v-4h3v4zm4.5 0v-7h3v7zm4.5 0v-11h3v11z`,
  star: (x: number, y: number) => `M${x} ${y - 6}l3.5 11-9.2-6.8h11.4l-9.2 6.8z`,
  plus: (x: number, y: number) => `M${x - 1} ${y - 5}h2v4h4v2h-4v4h-2v-4h-4v-2h4z`,
};
