import {
  balancesQuery,
  balancesSchema,
  entrySchema,
  idParams,
  ledgerPageSchema,
  ledgerQuery,
  otherEntryInput,
  paymentSchema,
  refundInput,
  reversalInput,
  reversalSchema,
  settlementInput,
  waiverInput,
} from '@lotkeeper/core';
import { callOf } from '../http/access';
import { write } from '../http/write';
import { accruingIn } from '../services/assignments/accruing';
import { reading } from '../services/context';
import { listBalances } from '../services/ledger/balances';
import { listEntries } from '../services/ledger/history';
import { addOtherEntry } from '../services/ledger/other-entries';
import { settle } from '../services/ledger/payments';
import { reverse } from '../services/ledger/reversals';
import { waive } from '../services/ledger/waivers';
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
    (request) =>
      reading(callOf(request), async (work) => ({
        ...(await listEntries(work, request.query)),
        ...(!request.query.cursor && (await accruingIn(work, request.query))),
      })),
  );

  api.post('/settlements', route('staff', 'Record a payment', { body: settlementInput }, paymentSchema), (request) =>
    write(request, (work) => settle(work, request.body)),
  );

  api.post('/charges', route('staff', 'Charge for something else', { body: otherEntryInput }, entrySchema), (request) =>
    write(request, (work) => addOtherEntry(work, 'other_charge', request.body)),
  );

  api.post('/credits', route('staff', 'Give credit', { body: otherEntryInput }, entrySchema), (request) =>
    write(request, (work) => addOtherEntry(work, 'other_credit', request.body)),
  );

  api.post('/refunds', route('staff', 'Pay credit back', { body: refundInput }, entrySchema), (request) =>
    write(request, (work) => addOtherEntry(work, 'refund', request.body)),
  );

  api.post(
    '/assignments/:id/waivers',
    route('staff', 'Forgive part of a fee', { params: idParams, body: waiverInput }, entrySchema),
    (request) => write(request, (work) => waive(work, request.params.id, request.body)),
  );

  api.post(
    '/ledger/:id/reverse',
    route('staff', 'Take back an entry', { params: idParams, body: reversalInput }, reversalSchema),
    (request) => write(request, (work) => reverse(work, request.params.id, request.body)),
  );
}
