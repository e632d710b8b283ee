type Values = Record<string, unknown>;

const isGroup = (value: unknown): value is Values =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** As a field shows them: 7 is "7", and nothing is blank. */
export function looksSame(one: unknown, other: unknown): boolean {
  if (!isGroup(one) || !isGroup(other)) return String(one ?? '') === String(other ?? '');
  return Object.keys({ ...one, ...other }).every((name) => looksSame(one[name], other[name]));
}

/** For each field of `newest`: its value, or that of `kept` where the user has typed over what they saw. */
export function followNewest(newest: unknown, seen: unknown, typed: unknown, kept: unknown): unknown {
  if (!isGroup(newest) || !isGroup(seen) || !isGroup(typed) || !isGroup(kept)) {
    return looksSame(typed, seen) ? newest : kept;
  }
  const follow = (name: string) => [name, followNewest(newest[name], seen[name], typed[name], kept[name])];
  return { ...kept, ...Object.fromEntries(Object.keys(newest).map(follow)) };
}

/** The values without those that are as they were seen, and what was seen of the others. */
export function changesFrom(seen: Values, values: Values): Values & { expected: Values } {
  const changed = Object.keys(seen).filter((name) => name in values && !looksSame(values[name], seen[name]));
  const pick = (from: Values) => Object.fromEntries(changed.map((name) => [name, from[name] ?? null]));
  const others = Object.entries(values).filter(([name]) => !(name in seen));
  return { ...Object.fromEntries(others), ...pick(values), expected: pick(seen) };
}
