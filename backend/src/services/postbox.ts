import { setTimeout as pause } from 'node:timers/promises';
import { SECOND_MS } from '@lotkeeper/core';
import type { Mail, Mailer } from '../mailer';

const LONGEST_DRAIN_MS = 5 * SECOND_MS;

const atMost = (ms: number, task: Promise<unknown>) => Promise.race([task, pause(ms, undefined, { ref: false })]);

/** Sends mail apart from the request that asked for it, so that a slow or failing mail server fails nothing. */
export class Postbox {
  private readonly sending = new Set<Promise<void>>();

  constructor(
    private readonly mailer: Mailer,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /** Resolves once the mail is handed over or has failed, or else after `patienceMs`. */
  async post(mail: Mail, patienceMs = 0): Promise<void> {
    const sent: Promise<void> = this.mailer
      .send(mail)
      .catch(this.onFailure)
      .finally(() => this.sending.delete(sent));
    this.sending.add(sent);
    await atMost(patienceMs, sent);
  }

  async drain(): Promise<void> {
    await atMost(LONGEST_DRAIN_MS, Promise.all(this.sending));
  }
}
