import { importSchema, listOf, pastImportSchema, undoSchema, type ImportInput, type undoInput } from '@lotkeeper/core';
import type * as z from 'zod';
import { post } from './client';
import { useScreenList } from './queries';

const pastImportsSchema = listOf(pastImportSchema);

export const useImports = () => useScreenList('/imports', pastImportsSchema, {});

/** `onSent` hears what share of the file has gone, from 0 to 1. */
export const sendImport = (input: ImportInput, onSent: (share: number) => void) =>
  post('/imports', importSchema, input, { onUploadProgress: ({ progress = 1 }) => onSent(progress) });

export const undoImport = (id: string, input: z.output<typeof undoInput>) =>
  post(`/imports/${id}/undo`, undoSchema, input);
