import { toCents, toDecimal, type Terms } from '@lotkeeper/core';
import type { TermsColumns } from '../db/tables';

export const toTerms = ({ includedDays, graceHours, rateCents }: TermsColumns): Terms => ({
  includedDays,
  graceHours,
  rate: toDecimal(rateCents),
});

export const toTermsColumns = ({ includedDays, graceHours, rate }: Terms): TermsColumns => ({
  includedDays,
  graceHours,
  rateCents: toCents(rate),
});
