import { monthsReportQuery, monthsReportSchema } from '@lotkeeper/core';
import { callOf } from '../http/access';
import { reading } from '../services/context';
import { reportMonths } from '../services/reports/months';
import { route, type Api } from './route';

export function reportRoutes(api: Api): void {
  api.get(
    '/reports/months',
    route('staff', 'This month and the 11 before', { querystring: monthsReportQuery }, monthsReportSchema),
    (request) => reading(callOf(request), (reader) => reportMonths(reader, request.query.lotId)),
  );
}
