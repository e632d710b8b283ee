import {
  idParams,
  invitationSchema,
  inviteInput,
  listOf,
  memberChangeInput,
  memberSchema,
  pageQuery,
  passwordLinkSchema,
} from '@lotkeeper/core';
import { callOf } from '../http/access';
import { write } from '../http/write';
import { inviteMember, makePasswordLink } from '../services/accounts/invitations';
import { changeMember } from '../services/accounts/member-changes';
import { listMembers } from '../services/accounts/members';
import { route, type Api } from './route';

export function memberRoutes(api: Api): void {
  api.get('/members', route('staff', 'Members, by name', { querystring: pageQuery }, listOf(memberSchema)), (request) =>
    listMembers(callOf(request), request.query),
  );

  api.post(
    '/members',
    route('admin', 'Invite someone, or send a new link', { body: inviteInput }, invitationSchema),
    (request) => write(request, (work) => inviteMember(work, request.body)),
  );

  api.patch(
    '/members/:id',
    route(
      'admin',
      'Change a person, deactivate or reactivate',
      { params: idParams, body: memberChangeInput },
      memberSchema,
    ),
    (request) => write(request, (work) => changeMember(work, request.params.id, request.body)),
  );

  api.post(
    '/members/:id/link',
    route('admin', 'Make a password link for a Manager or a Dealer', { params: idParams }, passwordLinkSchema),
    (request) => write(request, (work) => makePasswordLink(work, request.params.id)),
  );
}
