import {
  emptySchema,
  linkInput,
  linkOwnerSchema,
  meSchema,
  organisationChangeInput,
  organisationInput,
  organisationSchema,
  profileInput,
  resetInput,
  resetReplySchema,
  setPasswordInput,
  setupSchema,
  signInInput,
  signUpInput,
  timeZonesSchema,
  tokenSchema,
} from '@lotkeeper/core';
import { callerOf } from '../http/access';
import { originOf } from '../http/origin';
import { write, writeAsAccount } from '../http/write';
import { changeOrganisation } from '../services/accounts/organisation-changes';
import { ownerOfLink, requestReset, setPassword } from '../services/accounts/password-links';
import { changeProfile, changeSignUpName, showProfile } from '../services/accounts/profile';
import { createOrganisation, setupState, signUp } from '../services/accounts/setup';
import { signIn, signOut } from '../services/accounts/sign-ins';
import { listTimeZones } from '../services/accounts/time-zones';
import { route, type Api } from './route';

export function authRoutes(api: Api): void {
  const { context } = api;

  api.get('/setup', route('anyone', 'Whether sign-up is open, and needs the setup code', {}, setupSchema), (request) =>
    setupState(context, originOf(request)),
  );

  api.post(
    '/auth/signup',
    route('anyone', 'Sign up on an empty server', { body: signUpInput }, tokenSchema),
    (request) => signUp(context, request.body, originOf(request)),
  );

  api.post('/auth/login', route('anyone', 'Sign in', { body: signInInput }, tokenSchema), (request) =>
    signIn(context, request.body, request.ip),
  );

  api.post('/auth/reset', route('anyone', 'Mail a reset link', { body: resetInput }, resetReplySchema), (request) =>
    requestReset(context, request.body.email),
  );

  api.post(
    '/auth/link',
    route('anyone', 'Whose a link is, without using it up', { body: linkInput }, linkOwnerSchema),
    (request) => ownerOfLink(context, request.body.token),
  );

  api.post(
    '/auth/set-password',
    route('anyone', 'Use an invite or reset link', { body: setPasswordInput }, tokenSchema),
    (request) => setPassword(context, request.body),
  );

  api.post('/auth/logout', route('account', 'End this sign-in', {}, emptySchema), (request) =>
    writeAsAccount(request, async (owner) => {
      await signOut(owner, callerOf(request));
      return {};
    }),
  );

  api.get('/me', route('account', 'The caller and their organisation', {}, meSchema), (request) =>
    showProfile(context, callerOf(request)),
  );

  api.patch(
    '/me',
    route('account', 'Change your name, mail switch or push token', { body: profileInput }, meSchema),
    (request) => {
      const { actor, accountId } = callerOf(request);
      return actor
        ? write(request, (work) => changeProfile(work, request.body))
        : writeAsAccount(request, (owner) => changeSignUpName(owner, accountId, request.body));
    },
  );

  api.post(
    '/organisation',
    route('account', 'Create the organisation, and become its Admin', { body: organisationInput }, organisationSchema),
    (request) =>
      writeAsAccount(request, (owner, nowMs) => createOrganisation(owner, callerOf(request), request.body, nowMs)),
  );

  api.patch(
    '/organisation',
    route('admin', 'Change the organisation', { body: organisationChangeInput }, organisationSchema),
    (request) => write(request, (work) => changeOrganisation(work, request.body)),
  );

  api.get('/time-zones', route('member', 'The time zones to choose from', {}, timeZonesSchema), listTimeZones);
}
