import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

export const FILE_TYPES = { pdf: 'application/pdf', csv: 'text/csv; charset=utf-8' };

export interface Download {
  /** Without its ending. Only plain letters and digits are kept, so it is safe in a header and on any disk. */
  name: string;
  type: keyof typeof FILE_TYPES;
  content: Buffer | Readable;
}

export function sendDownload(reply: FastifyReply, { name, type, content }: Download): FastifyReply {
  const disposition = `attachment; filename="${name.replace(/[^A-Za-z0-9]+/g, '-')}.${type}"`;
  return reply.type(FILE_TYPES[type]).header('content-disposition', disposition).send(content);
}
