import {
  arrivalInput,
  assignmentDetailSchema,
  assignmentInput,
  assignmentQuery,
  assignmentSchema,
  assignmentsQuery,
  idParams,
  listOf,
  moveInput,
  rechargingInput,
  releaseInput,
  summaryQuery,
  summarySchema,
} from '@lotkeeper/core';
import type * as z from 'zod';
import { callOf } from '../http/access';
import { write } from '../http/write';
import { correctArrival, moveAssignment, setRecharging } from '../services/assignments/change';
import { showAssignment } from '../services/assignments/detail';
import { releaseAssignment } from '../services/assignments/end';
import { listAssignments } from '../services/assignments/list';
import { summarise } from '../services/running';
import { assignSpace } from '../services/assignments/start';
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

  api.patch('/assignments/:id', staffChange('Correct the arrival', arrivalInput), (request) =>
    write(request, (work) => correctArrival(work, request.params.id, request.body)),
  );

  api.post('/assignments/:id/move', staffChange('Move to another space, keeping the clock', moveInput), (request) =>
    write(request, (work) => moveAssignment(work, request.params.id, request.body.spaceId)),
  );

  api.put('/assignments/:id/recharging', staffChange('Start or stop recharging', rechargingInput), (request) =>
    write(request, (work) => setRecharging(work, request.params.id, request.body.recharging)),
  );

  api.post('/assignments/:id/release', staffChange('Free the space and post the fee', releaseInput), (request) =>
    write(request, (work) => releaseAssignment(work, request.params.id, request.body)),
  );
}
