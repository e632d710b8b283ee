export interface DateTimeInputProps {
  label: string;
  /** NaN while a browser's field is only partly filled in. */
  valueMs: number;
  onChange: (valueMs: number) => void;
  /** Asks for a day alone, between these two. */
  days?: { first?: Date; last: Date };
}
