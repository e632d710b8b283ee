import { idParams, listOf, mailHealthSchema, mailSchema, mailsQuery } from '@lotkeeper/core';
import { callOf } from '../http/access';
import { write } from '../http/write';
import { reading } from '../services/context';
import { mailHealth } from '../services/mail/health';
import { findMail, listMails, retryMail, sendTestMail } from '../services/mail/outcomes';
import { route, type Api } from './route';

export function mailRoutes(api: Api): void {
  api.get('/mails', route('staff', 'Mails, newest first', { querystring: mailsQuery }, listOf(mailSchema)), (request) =>
    listMails(callOf(request), request.query),
  );

  api.get('/mails/health', route('staff', 'What keeps mail from reaching people', {}, mailHealthSchema), (request) =>
    reading(callOf(request), mailHealth),
  );

  api.get('/mails/:id', route('staff', 'What became of a mail', { params: idParams }, mailSchema), (request) =>
    reading(callOf(request), (reader) => findMail(reader, request.params.id)),
  );

  api.post('/mails/:id/retry', route('staff', 'Try a mail again', { params: idParams }, mailSchema), (request) =>
    write(request, (work) => retryMail(work, request.params.id)),
  );

  api.post('/mails/test', route('staff', 'Send yourself a test mail', {}, mailSchema), (request) =>
    write(request, sendTestMail),
  );
}
