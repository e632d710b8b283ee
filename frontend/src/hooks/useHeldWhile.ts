import { useState } from 'react';

/** The value as it was when `held` began. While a write awaits its reply, a poll may already include that write. */
export function useHeldWhile<Value>(held: boolean, value: Value): Value {
  const [kept, keep] = useState(value);
  if (!held && kept !== value) keep(value);
  return held ? kept : value;
}
