import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MINUTE_MS } from '@lotkeeper/core';
import { Mutex } from 'async-mutex';
import type { Sheet } from './sheet';

const WORKER_FILE = new URL('./pdf-worker.js', import.meta.url);
const IDLE_MS = MINUTE_MS;

const turns = new Mutex();
let worker: Worker | undefined;
let idle: NodeJS.Timeout | undefined;

function stopWorker(): void {
  void worker?.terminate();
  worker = undefined;
}

/** Draws in a thread, since a long statement takes seconds. The thread ends when idle, which gives its memory back. */
export function printPdf(sheet: Sheet): Promise<Buffer> {
  return turns.runExclusive(async () => {
    clearTimeout(idle);
    worker ??= new Worker(WORKER_FILE, { execArgv: [] });
    worker.ref();
    worker.postMessage(sheet);
    try {
      const [bytes] = (await once(worker, 'message')) as [Uint8Array];
      worker.unref();
      idle = setTimeout(stopWorker, IDLE_MS).unref();
      return Buffer.from(bytes);
    } catch (error) {
      stopWorker();
      throw error;
    }
  });
}
