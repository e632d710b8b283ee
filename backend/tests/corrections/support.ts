import { HOUR_MS } from '@lotkeeper/core';
import { openSite } from '../support/site';

export const reason = 'From the gate log';
export const rate = (amount) => ({ includedDays: 7, graceHours: 24, rate: amount });

/** A site with a short way to each correction. They are the Admin's, who may make them all. */
export async function openOffice(database) {
  const site = await openSite(database);
  const { admin, manager, dealer, spaces, clock, mails } = site;
  const hoursAgo = (hours) => clock.ago(hours * HOUR_MS);
  return {
    ...site,
    hoursAgo,
    enter: (label, hours, more) =>
      manager.post('/assignments', {
        spaceId: spaces[label],
        dealerId: dealer.id,
        startedAt: hoursAgo(hours),
        ...more,
      }),
    move: ({ id }, label) => manager.post(`/assignments/${id}/move`, { spaceId: spaces[label] }),
    correct: ({ id }, change) => admin.patch(`/assignments/${id}`, { reason, ...change }),
    correctAll: (stays, change) =>
      admin.post('/assignments/corrections', { ids: stays.map(({ id }) => id), reason, ...change }),
    reopen: ({ id }, more) => admin.post(`/assignments/${id}/reopen`, { reason, ...more }),
    makeVoid: ({ id }, more) => admin.post(`/assignments/${id}/void`, { reason, ...more }),
    /** As "45.00", or "-45.00" for a credit. */
    async balance({ id } = dealer) {
      const [{ outstanding, credit }] = (await manager.get(`/balances?dealerId=${id}`)).items;
      return credit === '0.00' ? outstanding : `-${credit}`;
    },
    /** The mails since it was last asked. */
    async newMail() {
      await site.sendMail();
      return mails.splice(0);
    },
  };
}
