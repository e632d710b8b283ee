import { MINUTE_MS } from '@lotkeeper/core';
import type { AxiosResponseHeaders } from 'axios';
import { files } from '@/services/files';
import { exchange } from './client';

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export interface Download {
  url: string;
  params?: Record<string, string | undefined>;
  fileName: string;
}

/** A refusal is JSON and a gateway's page is HTML. The client must see those as it does for any call. */
function unlessFile(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const type = String(headers['content-type']);
  if (type.includes('json')) return JSON.parse(new TextDecoder().decode(body));
  return type.includes('html') ? '' : body;
}

/** Fetches a file as the signed-in member, and hands it over only once it is whole. */
export async function download({ url, params, fileName }: Download): Promise<void> {
  const { data, headers } = await exchange({
    url,
    params,
    responseType: 'arraybuffer',
    transformResponse: unlessFile,
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const mimeType = String(headers['content-type']).replace(/;.*/, '');
  await files.save({ name: fileName, mimeType, content: new Uint8Array(data as ArrayBuffer) });
}
