import {
  assignmentDetailSchema,
  assignmentInput,
  assignmentQuery,
  assignmentSchema,
  assignmentsQuery,
  correctedManySchema,
  correctedSchema,
  correctionInput,
  correctionsInput,
  freeSpacesQuery,
  freeSpacesSchema,
  idParams,
  listOf,
  moveInput,
  rechargingInput,
  releasedSchema,
  releaseInput,
  reopenInput,
  summaryQuery,
  summarySchema,
  voidInput,
} from '@lotkeeper/core';
import type * as z from 'zod';
import { callOf } from '../http/access';
import { write } from '../http/write';
import { moveAssignment, setRecharging } from '../services/assignments/change';
import { correctAssignment, correctAssignments } from '../services/assignments/correct';
import { showAssignment } from '../services/assignments/detail';
import { releaseAssignment } from '../services/assignments/end';
import { listAssignments } from '../services/assignments/list';
import { reopenAssignment } from '../services/assignments/reopen';
import { listFreeSpaces } from '../services/assignments/space-use';
import { assignSpace } from '../services/assignments/start';
import { voidAssignment } from '../services/assignments/void';
import { summarise } from '../services/running';
import { route, type Api } from './route';

const staffChange = <Body extends z.ZodType>(summary: string, body: Body) =>
  route('staff', summary, { params: idParams, body }, assignmentDetailSchema);

export function assignmentRoutes(api: Api): void {
  api.post(
    '/assignments',
    route('staff', 'Assign an available space', { body: assignmentInput }, assignmentDetailSchema),
    (request) => write(request, (work) => assignSpace(work, request.body)),
  );

  api.get(
    '/assignments',
    route('member', 'Assignments with their fees', { querystring: assignmentsQuery }, listOf(assignmentSchema)),
    (request) => listAssignments(callOf(request), request.query),
  );

  api.get(
    '/assignments/summary',
    route('member', 'Counts by phase, and running fees', { querystring: summaryQuery }, summarySchema),
    (request) => summarise(callOf(request), request.query),
  );

  api.get(
    '/assignments/:id',
    route(
      'member',
      'An assignment, with its fee now or at an instant',
      { params: idParams, querystring: assignmentQuery },
      assignmentDetailSchema,
    ),
    (request) => showAssignment(callOf(request), request.params.id, request.query.at),
  );

  api.post('/assignments/:id/move', staffChange('Move to another space, keeping the clock', moveInput), (request) =>
    write(request, (work) => moveAssignment(work, request.params.id, request.body.spaceId)),
  );

  api.put('/assignments/:id/recharging', staffChange('Start or stop recharging', rechargingInput), (request) =>
    write(request, (work) => setRecharging(work, request.params.id, request.body.recharging)),
  );

  api.post(
    '/assignments/:id/release',
    route('staff', 'Free the space and post the fee', { params: idParams, body: releaseInput }, releasedSchema),
    (request) => write(request, (work) => releaseAssignment(work, request.params.id, request.body)),
  );

  correctionRoutes(api);
}

function correctionRoutes(api: Api): void {
  const correction = <Body extends z.ZodType>(summary: string, body: Body) =>
    route('staff', summary, { params: idParams, body }, correctedSchema);

  api.patch('/assignments/:id', correction('Correct its times, space, dealer or terms', correctionInput), (request) =>
    write(request, (work) => correctAssignment(work, request.params.id, request.body)),
  );

  api.post('/assignments/:id/reopen', correction('Take back a release or a sale', reopenInput), (request) =>
    write(request, (work) => reopenAssignment(work, request.params.id, request.body)),
  );

  api.post('/assignments/:id/void', correction('Strike out a stay that never happened', voidInput), (request) =>
    write(request, (work) => voidAssignment(work, request.params.id, request.body)),
  );

  api.post(
    '/assignments/corrections',
    route('admin', 'Correct the terms or the dealer of many', { body: correctionsInput }, correctedManySchema),
    (request) => write(request, (work) => correctAssignments(work, request.body)),
  );

  api.get(
    '/assignments/:id/free-spaces',
    route(
      'staff',
      'Spaces that it can have stood in',
      { params: idParams, querystring: freeSpacesQuery },
      freeSpacesSchema,
    ),
    (request) => listFreeSpaces(callOf(request), request.params.id, request.query),
  );
}
