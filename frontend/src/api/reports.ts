import { monthsReportSchema } from '@lotkeeper/core';
import { get } from './client';
import { SLOW_POLL_MS, useScreenQuery } from './queries';

export const useMonthsReport = (lotId: string | undefined) =>
  useScreenQuery({
    queryKey: ['report', lotId],
    queryFn: ({ signal }) => get('/reports/months', monthsReportSchema, { params: { lotId }, signal }),
    refetchInterval: SLOW_POLL_MS,
  });
