import { script } from './script';

export const corrections = script(`
alter table assignments
  add stock_number text,
  add description text,
  add voided_at timestamptz,
  -- The day as it was given, and the instant up to which it was billed.
  add billed_through date,
  add billed_through_at timestamptz;
`);
