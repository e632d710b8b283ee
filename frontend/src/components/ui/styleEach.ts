import { StyleSheet } from 'react-native';

/** A ready style for each value of a theme table. In a browser these are classes, and a plain object is compiled at every draw. */
export function styleEach<Name extends string, Value, Style extends object>(
  table: Record<Name, Value>,
  styleOf: (value: Value) => Style,
) {
  const styles = Object.entries<Value>(table).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(styles)) as Record<Name, Style>;
}
