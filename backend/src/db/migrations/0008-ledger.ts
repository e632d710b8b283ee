import { script } from './script';

export const ledger = script(`
alter table assignments add billed_before_cents bigint not null default 0 check (billed_before_cents >= 0);
`);
