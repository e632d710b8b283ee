/** A mark for each thing on screen that a reload would throw away. */
export const workInHand = new Set<string>();
