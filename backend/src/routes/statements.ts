import {
  ageingQuery,
  ageingSchema,
  closeInput,
  closeSchema,
  idParams,
  listOf,
  monthsSchema,
  reopenedMonthSchema,
  reopenMonthInput,
  statementSchema,
  statementSentSchema,
  statementsQuery,
  statementSummariesQuery,
  statementSummarySchema,
} from '@lotkeeper/core';
import { callOf } from '../http/access';
import { sendDownload } from '../http/download';
import { write } from '../http/write';
import { reading } from '../services/context';
import { ageingOf } from '../services/statements/ageing';
import { closeMonth } from '../services/statements/close';
import { printDocument, receiptDocument, statementDocument } from '../services/statements/documents';
import { findStatement, pageOfStatements } from '../services/statements/list';
import { listMonths } from '../services/statements/months';
import { reopenMonth } from '../services/statements/reopen';
import { sendStatement } from '../services/statements/send';
import { pageOfSummaries } from '../services/statements/summaries';
import { downloadRoute, route, type Api } from './route';

const PDFS = [
  ['/statements/:id/pdf', 'A statement as a PDF', statementDocument],
  ['/ledger/:id/receipt', "A payment's receipt as a PDF", receiptDocument],
] as const;

export function statementRoutes(api: Api): void {
  api.post('/statements', route('staff', 'Close a month', { body: closeInput }, closeSchema), (request) =>
    write(request, (work) => closeMonth(work, request.body)),
  );

  api.post(
    '/statements/reopen',
    route('admin', 'Reopen the latest closed month', { body: reopenMonthInput }, reopenedMonthSchema),
    (request) => write(request, (work) => reopenMonth(work, request.body)),
  );

  api.get(
    '/statements',
    route('member', 'Statements, newest first', { querystring: statementsQuery }, listOf(statementSchema)),
    (request) => reading(callOf(request), (work) => pageOfStatements(work, request.query)),
  );

  api.get(
    '/statements/summaries',
    route('member', 'What is unpaid of each', { querystring: statementSummariesQuery }, listOf(statementSummarySchema)),
    (request) => reading(callOf(request), (work) => pageOfSummaries(work, request.query)),
  );

  api.get('/statements/months', route('member', 'Closed and open months', {}, monthsSchema), (request) =>
    reading(callOf(request), listMonths),
  );

  api.get('/statements/:id', route('member', 'One statement', { params: idParams }, statementSchema), (request) =>
    reading(callOf(request), (work) => findStatement(work, request.params.id)),
  );

  api.post(
    '/statements/:id/send',
    route('staff', 'Mail a statement to its dealer', { params: idParams }, statementSentSchema),
    (request) => write(request, (work) => sendStatement(work, request.params.id)),
  );

  for (const [path, summary, load] of PDFS) {
    api.get(path, downloadRoute('member', summary, { params: idParams }), async (request, reply) => {
      const document = await reading(callOf(request), (work) => load(work, request.params.id));
      return sendDownload(reply, await printDocument(document));
    });
  }

  api.get(
    '/reports/ageing',
    route('member', 'What each dealer owes, by age', { querystring: ageingQuery }, ageingSchema),
    (request) => reading(callOf(request), async (work) => ({ items: await ageingOf(work, request.query.dealerId) })),
  );
}
