import {
  balancesQuery,
  balancesSchema,
  entrySchema,
  idParams,
  ledgerPageSchema,
  ledgerQuery,
  paymentSchema,
  reversalInput,
  reversalSchema,
  settlementInput,
  waiverInput,
} from '@lotkeeper/core';
import { callOf } from '../http/access';
import { write } from '../http/write';
import { listBalances } from '../services/ledger/balances';
import { listLedger } from '../services/ledger/history';
import { reverse, settle, waive } from '../services/ledger/payments';
import { route, type Api } from './route';

export function ledgerRoutes(api: Api): void {
  api.get(
    '/balances',
    route('member', 'What each dealer owes', { querystring: balancesQuery }, balancesSchema),
    (request) => listBalances(callOf(request), request.query),
  );

  api.get(
    '/ledger',
    route('member', 'Entries, newest first, and running fees', { querystring: ledgerQuery }, ledgerPageSchema),
    (request) => listLedger(callOf(request), request.query),
  );

  api.post('/settlements', route('staff', 'Record a payment', { body: settlementInput }, paymentSchema), (request) =>
    write(request, (work) => settle(work, request.body)),
  );

  api.post(
    '/assignments/:id/waivers',
    route('staff', 'Forgive part of a fee', { params: idParams, body: waiverInput }, entrySchema),
    (request) => write(request, (work) => waive(work, request.params.id, request.body)),
  );

  api.post(
    '/ledger/:id/reverse',
    route('staff', 'Take back a payment or a waiver', { params: idParams, body: reversalInput }, reversalSchema),
    (request) => write(request, (work) => reverse(work, request.params.id, request.body.reason)),
  );
}
