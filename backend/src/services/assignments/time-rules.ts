import { ruleRefuses } from '../refusals';

export function refuseTime(problem: string | null, field: 'startedAt' | 'endedAt' | 'billedThrough'): void {
  if (problem) throw ruleRefuses('bad_time', problem, field);
}
