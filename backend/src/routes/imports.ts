import {
  FILE_TOO_LARGE,
  idParams,
  IMPORT_LIMITS,
  importInput,
  importSchema,
  listOf,
  pageQuery,
  pastImportSchema,
  undoInput,
  undoSchema,
} from '@lotkeeper/core';
import type { FastifyError } from 'fastify';
import { callOf } from '../http/access';
import { write } from '../http/write';
import { listImports } from '../services/imports/list';
import { previewImport } from '../services/imports/preview';
import { readFile } from '../services/imports/read-file';
import { tooLarge } from '../services/imports/refusals';
import { storeImport } from '../services/imports/store';
import { undoImport } from '../services/imports/undo';
import { route, type Api } from './route';

const ROOM_FOR_CHOICES = 512 * 1024;

/** Base64 makes four bytes of three. */
const TAKES_A_FILE = {
  bodyLimit: Math.ceil(IMPORT_LIMITS.fileBytes / 3) * 4 + ROOM_FOR_CHOICES,
  errorHandler(error: FastifyError) {
    throw error.statusCode === 413 ? tooLarge(FILE_TOO_LARGE) : error;
  },
};

export function importRoutes(api: Api): void {
  api.post(
    '/imports',
    { ...route('staff', 'Import cars from a CSV or XLSX file', { body: importInput }, importSchema), ...TAKES_A_FILE },
    async (request) => {
      const { body } = request;
      // Before the write, so that nobody waits for the lock while a file is read.
      const file = await readFile(callOf(request), body);
      if (body.dryRun) return previewImport(callOf(request), file, body);
      return write(request, (work) => storeImport(work, file, body));
    },
  );

  api.get(
    '/imports',
    route('staff', 'Past imports, newest first', { querystring: pageQuery }, listOf(pastImportSchema)),
    (request) => listImports(callOf(request), request.query),
  );

  api.post(
    '/imports/:id/undo',
    route('staff', "Void an import's running stays", { params: idParams, body: undoInput }, undoSchema),
    (request) => write(request, (work) => undoImport(work, request.params.id, request.body)),
  );
}
