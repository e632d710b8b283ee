import { backupsSchema, emptySchema, futureAssignmentSchema, listOf, pageQuery } from '@lotkeeper/core';
import * as z from 'zod';
import { callOf } from '../http/access';
import { describeBackups } from '../services/site/backups';
import { listFutureAssignments } from '../services/site/future-assignments';
import { checkDatabase } from '../services/site/health';
import { route, type Api } from './route';

export function systemRoutes(api: Api): void {
  api.get('/health', route('anyone', 'Succeeds while the database answers and has room', {}, emptySchema), async () => {
    await checkDatabase(api.context);
    return {};
  });

  api.get('/backups', route('admin', 'The last good backup, and those that failed', {}, backupsSchema), (request) =>
    describeBackups(callOf(request)),
  );

  api.get(
    '/assignments/future',
    route('staff', 'Assignments dated in the future', { querystring: pageQuery }, listOf(futureAssignmentSchema)),
    (request) => listFutureAssignments(callOf(request), request.query),
  );

  api.get('/openapi.json', route('anyone', 'This description', {}, z.looseObject({})), async () => ({
    ...api.swagger(),
  }));
}
