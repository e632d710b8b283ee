import { setTimeout as pause } from 'node:timers/promises';
import { SECOND_MS } from '@lotkeeper/core';
import { isRefusedForGood, type Mailer, type Message } from '../mailer';

const LONGEST_DRAIN_MS = 5 * SECOND_MS;
const LONGEST_ERROR = 300;

export type Outcome = { status: 'sent' | 'filed' } | { status: 'failed'; error: string; refused: boolean };

/** Hands messages to the mailer, and turns whatever happens into an outcome. */
export class Postbox {
  private readonly underWay = new Set<Promise<unknown>>();

  constructor(
    private readonly mailer: Mailer,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  post(message: Message): Promise<Outcome> {
    return this.mailer.send(message).then(
      () => ({ status: this.mailer.onlyFiles ? 'filed' : 'sent' }),
      (cause: unknown) => this.failure(cause),
    );
  }

  failure(cause: unknown): Outcome {
    // A mail server's refusal can quote the link that it disliked.
    const error = (cause instanceof Error ? cause.message : String(cause))
      .replace(/token=\S+/g, 'token=…')
      .replace(/\p{Cc}+/gu, ' ')
      .slice(0, LONGEST_ERROR);
    this.onFailure(new Error(error));
    return { status: 'failed', error, refused: isRefusedForGood(cause) };
  }

  /** For a sending that outlives its request. A stopping server waits a little for it. */
  finishLater(sending: Promise<unknown>): void {
    const watched: Promise<unknown> = sending.catch(this.onFailure).finally(() => this.underWay.delete(watched));
    this.underWay.add(watched);
  }

  async drain(): Promise<void> {
    await Promise.race([Promise.all(this.underWay), pause(LONGEST_DRAIN_MS, undefined, { ref: false })]);
  }
}
