import { describe, expect, test } from 'vitest';
import { useDatabase } from '../support/database';
import { HONDA, TESLA } from '../support/site';
import { openOffice, rate, reason } from './support';

const database = useDatabase();
const honda = { vehicle: { vin: HONDA } };
const statusesOf = async (who) => (await who.all('/vehicles')).map(({ status }) => status).sort();

describe('a sale', () => {
  test('follows a corrected departure, and is taken back by reopening', async () => {
    const { dealer, enter, correct, reopen, hoursAgo } = await openOffice(database);
    const stay = await enter('A1', 218, honda);
    await dealer.post(`/vehicles/${stay.vehicle.id}/sell`);
    expect((await correct(stay, { endedAt: hoursAgo(1) })).vehicle.soldAt).toBe(hoursAgo(1));
    expect((await reopen(stay)).vehicle).toEqual(stay.vehicle);
  });

  test('cannot be taken back while the car is parked again, and the refusal leads there', async () => {
    const { dealer, enter, reopen, makeVoid } = await openOffice(database);
    const stay = await enter('A1', 218, honda);
    await dealer.post(`/vehicles/${stay.vehicle.id}/sell`);
    const again = await enter('A2', 0, honda);
    await expect(reopen(stay)).rejects.toThrow(new RegExp(`duplicate_vin.*parked again, in A2.*${again.id}`));
    await makeVoid(again);
    expect((await reopen(stay)).vehicle).toMatchObject({ vin: HONDA, status: 'on_lot' });
  });

  test("is not touched by voiding the car's earlier stay", async () => {
    const { dealer, enter, release, makeVoid } = await openOffice(database);
    const [first, second] = [await release(await enter('A1', 9, honda)), await release(await enter('A2', 9, honda))];
    const last = await enter('A3', 0, honda);
    expect((await makeVoid(first)).vehicle.status).toBe('on_lot');
    await dealer.post(`/vehicles/${last.vehicle.id}/sell`);
    expect((await makeVoid(second)).vehicle.status).toBe('sold');
    expect((await makeVoid(last)).vehicle.status).toBe('off_lot');
  });
});

describe('the right dealer', () => {
  test("takes over the car, its space and its moves, and neither reads the reason or the other's name", async () => {
    const site = await openOffice(database);
    const { manager, dealer, rival, spaces, enter, move, waive, correct, park } = site;
    const stay = await move(await enter('A1', 218, { ...honda, stockNumber: '0042' }), 'A2');
    await waive(stay, '15.00');
    const heir = await correct(stay, { dealerId: rival.id });
    expect(heir).toMatchObject({ startedAt: stay.startedAt, stockNumber: '0042', waived: '0.00', due: '45.00' });
    expect(heir.events.at(-1)).toMatchObject({
      kind: 'dealer_corrected',
      from: 'Apex Motors',
      to: 'Bay Autos',
      reason,
    });
    expect((await rival.get(`/spaces/${spaces.A2}`)).assignment).toMatchObject({
      id: heir.id,
      vehicle: { vin: HONDA },
    });
    expect([await statusesOf(dealer), await statusesOf(rival)]).toEqual([['off_lot'], ['on_lot']]);
    expect((await manager.get(`/assignments/${stay.id}`)).replacedById).toBe(heir.id);
    await expect(park('A1', 1)).rejects.toThrow(heir.id);

    const mails = await site.newMail();
    for (const [who, own, secrets] of [
      [dealer, stay, ['Bay Autos', rival.id, heir.id]],
      [rival, heir, ['Apex Motors', dealer.id, stay.id]],
    ]) {
      const [detail, mail] = [await who.get(`/assignments/${own.id}`), mails.find(({ to }) => to === who.email)];
      for (const told of [JSON.stringify(detail), mail.text]) expect(told).toContain('Entered for the wrong dealer');
      const readable = JSON.stringify([detail, mail, await who.all('/ledger')]);
      for (const secret of [reason, ...secrets]) expect(readable).not.toContain(secret);
    }
  });

  test("keeps the terms, unless either has its own: then the new dealer's apply, else the lot's", async () => {
    const { admin, dealer, rival, park, correct } = await openOffice(database);
    const special = await admin.post('/dealers', { name: 'Fleet', terms: rate('5.00') });
    let stay = await correct(await park('A1', 218), { terms: rate('20.00') });
    const rates = [];
    for (const { id } of [rival, special, dealer]) {
      stay = await correct(stay, { dealerId: id });
      rates.push(stay.terms.rate);
    }
    expect(rates).toEqual(['20.00', '5.00', '15.00']);
  });

  test("gets all of a duplicate's stays at once, with the cars that left, were sold or came twice", async () => {
    const { dealer, rival, enter, park, release, correctAll, balance } = await openOffice(database);
    const sold = await enter('A1', 218, { vehicle: { vin: TESLA } });
    await dealer.post(`/vehicles/${sold.vehicle.id}/sell`);
    const theirs = await park('B1', 0, rival);
    const stays = [sold, await release(await enter('A2', 218, honda)), await enter('A3', 218, honda), theirs];
    const { items } = await correctAll(stays, { dealerId: rival.id });
    expect(items.map(({ spaceLabel, endedAt }) => `${spaceLabel} ${endedAt ? 'ended' : 'running'}`).join()).toBe(
      'A1 ended,A2 ended,A3 running,B1 running',
    );
    expect([items[1].vehicle.id, items[3].id]).toEqual([items[2].vehicle.id, theirs.id]);
    expect([await statusesOf(dealer), await balance()]).toEqual([['off_lot', 'off_lot'], '0.00']);
    expect([await statusesOf(rival), await balance(rival)]).toEqual([['on_lot', 'sold'], '135.00']);
  });
});
