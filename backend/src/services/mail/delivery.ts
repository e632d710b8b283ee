import { setTimeout as pause } from 'node:timers/promises';
import { SECOND_MS } from '@lotkeeper/core';
import type { Context } from '../context';
import type { Outcome } from '../postbox';
import { dealerAddresses, staffAddresses } from './addresses';
import { claimNext, holdingClaim, settle, settleAsOutdated } from './claims';
import { toMessage, type Contents } from './message';
import { NO_LONGER_TRUE, type MailRow } from './queue';

/** What a mail says and encloses now, or null if nothing of it is still true. */
export type Prepare = (context: Context, mail: MailRow) => Promise<Contents | null>;

// Mail servers limit the connections of one sender, some to three.
const AT_ONCE = 3;

const LOST_LINK = 'The server stopped while sending it. Make a new link';

/** A copy for an address that a dealer no longer has goes to its first, so a mended address gets what the wrong one missed. */
async function presentAddress({ db }: Context, mail: MailRow): Promise<string | undefined> {
  const { orgId, audience, dealerId, address } = mail;
  if (audience === 'person') return address;
  if (!dealerId) return (await staffAddresses(db, orgId)).find((one) => one === address);

  const addresses = (await dealerAddresses(db, orgId, [dealerId])).get(dealerId) ?? [];
  if (addresses.includes(address)) return address;
  const copies = await db.selectFrom('mails').select('address').where('letterId', '=', mail.letterId).execute();
  return copies.some((copy) => copy.address === addresses[0]) ? undefined : addresses[0];
}

async function attempt(context: Context, mail: MailRow, prepare: Prepare): Promise<Outcome | null> {
  if (mail.kind === 'link') return { status: 'failed', error: LOST_LINK, refused: true };
  try {
    const contents = await prepare(context, mail);
    return contents && (await context.postbox.post(await toMessage(context, mail, contents)));
  } catch (error) {
    return context.postbox.failure(error);
  }
}

async function deliver(context: Context, claimed: MailRow, prepare: Prepare): Promise<void> {
  const address = await presentAddress(context, claimed);
  if (!address) return settleAsOutdated(context, claimed, 'This address no longer gets these mails');
  const mail = { ...claimed, address };
  const outcome = await holdingClaim(context, mail, () => attempt(context, mail, prepare));
  return outcome ? settle(context, mail, outcome) : settleAsOutdated(context, mail, NO_LONGER_TRUE);
}

/** Sends all that is due: a few at once, and one at a time to an address, so that a slow one holds up no other. */
export async function deliverDue(context: Context, prepare: Prepare, stopping?: AbortSignal): Promise<void> {
  const underWay = new Map<string, Promise<unknown>>();
  try {
    while (!stopping?.aborted) {
      const busy = [...underWay];
      const mail = busy.length < AT_ONCE ? await claimNext(context, [...underWay.keys()]) : undefined;
      if (mail) {
        const delivery = deliver(context, mail, prepare)
          .catch((error: unknown) => context.log.error({ err: error }, "A mail's outcome could not be saved"))
          .finally(() => underWay.delete(mail.address));
        underWay.set(mail.address, delivery);
      } else if (busy.length > 0) {
        await Promise.race([...busy.map(([, delivery]) => delivery), pause(SECOND_MS, undefined, { ref: false })]);
      } else return;
    }
  } finally {
    await Promise.all(underWay.values());
  }
}
