import { ToBillCopy } from './billed-stays';
import { MonthSumsCopy } from './month-sums';
import { RunningCopy } from './running-copy';
import { SearchCopies } from './search-copy';

/** The rows that one server keeps in memory. Each copy is filled at its first use, and checked at every one. */
export const newCopies = () => ({
  running: new RunningCopy(),
  toBill: new ToBillCopy(),
  monthSums: new MonthSumsCopy(),
  search: new SearchCopies(),
});

export type Copies = ReturnType<typeof newCopies>;
