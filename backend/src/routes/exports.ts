import { assignmentsExportQuery, ledgerExportQuery, statementsExportQuery } from '@lotkeeper/core';
import { callOf } from '../http/access';
import { sendDownload } from '../http/download';
import { exportAssignments } from '../services/exports/assignments';
import { exportLedger } from '../services/exports/ledger';
import { exportStatements } from '../services/exports/statements';
import { downloadRoute, type Api } from './route';

export function exportRoutes(api: Api): void {
  api.get(
    '/exports/ledger.csv',
    downloadRoute('member', 'The ledger by date, as CSV', { querystring: ledgerExportQuery }),
    async (request, reply) => {
      const content = await exportLedger(callOf(request), request.query);
      return sendDownload(reply, { name: 'ledger', type: 'csv', content });
    },
  );

  api.get(
    '/exports/statements.csv',
    downloadRoute('member', "A month's statement lines, as CSV", { querystring: statementsExportQuery }),
    async (request, reply) => {
      const content = await exportStatements(callOf(request), request.query);
      return sendDownload(reply, { name: `statements-${request.query.month}`, type: 'csv', content });
    },
  );

  api.get(
    '/exports/assignments.csv',
    downloadRoute('member', 'Assignments, as CSV that an import reads', { querystring: assignmentsExportQuery }),
    async (request, reply) => {
      const content = await exportAssignments(callOf(request), request.query);
      return sendDownload(reply, { name: 'assignments', type: 'csv', content });
    },
  );
}
