import { expect } from 'vitest';
import { billable, cents, dateOf, DAY, endOfDay, iso, sum } from './model';

const shifted = (month, by) => iso(Date.UTC(month.slice(0, 4), month.slice(5) - 1 + by)).slice(0, 7);
const lastDayOf = (month) => iso(Date.parse(shifted(month, 1)) - DAY).slice(0, 10);
const endOf = (month) => endOfDay(lastDayOf(month));

/** The closes that stand, oldest first, and every statement that was made. */
const booksOf = (sim) => (sim.books ??= { closes: [], statements: [], skips: 0, steps: 0 });

/** What the model holds true of a month's end, by what is known now. */
function closeOf({ model }, month, statements = []) {
  const end = endOf(month);
  return {
    month,
    statements,
    balances: Object.fromEntries(model.dealers.map(({ id }) => [id, model.balanceAt(id, end)])),
  };
}

function expectStatements(close, before) {
  for (const [dealerId, balance] of Object.entries(close.balances)) {
    const statement = close.statements.find((one) => one.dealerId === dealerId);
    const { opening = 0, closing = 0, lines = [] } = statement ?? {};
    expect([cents(opening), cents(closing)]).toEqual([before?.balances[dealerId] ?? 0, balance]);
    expect(cents(opening) + sum(lines.map(({ amount }) => cents(amount)))).toBe(balance);
    for (const { kind, days, rate, amount } of lines) {
      expect(cents(amount)).not.toBe(0);
      if (kind === 'overtime') expect(days * cents(rate)).toBe(cents(amount));
    }
  }
}

const actions = {
  async closeMonth(sim) {
    const { site, model, dice, attempt } = sim;
    const books = booksOf(sim);
    const last = books.closes.at(-1);
    const thisMonth = dateOf(site.clock.now()).slice(0, 7);
    const month = shifted(thisMonth, dice.pick([0, -1, -1, -1, -2]));
    // Every fourth month is left to the close after it.
    if (month.slice(5) % 4 === 0) return;
    const from = !last && dice.below(2) === 0 ? month : undefined;
    const accepted = month < thisMonth && (!last || month > last.month);
    const closing = (more) => attempt('close', accepted, site.manager, 'POST', '/statements', { month, from, ...more });
    const drafts = await closing({ dryRun: true });
    const { items } = await closing({ expectedTotal: drafts.total, expectedFingerprint: drafts.fingerprint });
    if (!accepted) return;

    expect(items).toEqual(drafts.items.map((draft) => ({ ...draft, id: expect.any(String) })));
    if (from) books.closes.push(closeOf(sim, shifted(from, -1)));
    const close = closeOf(sim, month, items);
    expectStatements(close, books.closes.at(-1));
    if (last && month > shifted(last.month, 1)) books.skips += 1;
    books.closes.push(close);
    books.statements.push(...items);
    model.closedEnd = endOf(month);
  },

  async reopenMonth(sim) {
    const { site, model, dice, attempt } = sim;
    const { closes } = booksOf(sim);
    const latest = dice.below(4) === 0 && closes.at(-1);
    const month = latest ? latest.month : (closes.at(-2)?.month ?? '2020-01');
    const body = { month, reason: 'To bill it again' };
    if (!(await attempt('reopen a month', !!latest, site.admin, 'POST', '/statements/reopen', body))) return;
    const withdrawal = { withdrawnAt: iso(site.clock.now()), withdrawnReason: body.reason };
    for (const statement of closes.pop().statements) Object.assign(statement, withdrawal);
    model.closedEnd = closes.length > 0 ? endOf(closes.at(-1).month) : null;
  },
};

const PARTS = ['notBilled', 'notDue', 'overdue1to30', 'overdue31to60', 'overdueOver60'];

/** The server keeps the report's sums from one call to the next, so each call tests what changed in between. */
async function checkReport({ site, model }) {
  const nowMs = site.clock.now();
  const entries = (await site.manager.all('/ledger')).filter(({ reversed, reversesId }) => !reversed && !reversesId);
  const inLot = (await site.manager.get(`/reports/months?lotId=${site.lot.id}`)).items;
  for (const [index, row] of (await site.manager.get('/reports/months')).items.entries()) {
    const [start, end] = [endOf(shifted(row.month, -1)), Math.min(endOf(row.month), nowMs)];
    const dated = entries.filter(({ date }) => date.startsWith(row.month));
    const payments = dated.filter(({ paymentId }) => paymentId);
    const total = (records) => sum(records.map(({ amount }) => cents(amount)));
    const expected = [
      sum(model.stays.map((stay) => billable(stay, end) - billable(stay, start))),
      total(dated.filter(({ kind }) => kind === 'waiver')),
    ];
    const paidForStays = payments.flatMap(({ allocations }) => allocations).filter(({ assignmentId }) => assignmentId);
    const figuresOf = ({ earned, waived, received }) => [earned, waived, received].map(cents);
    expect(figuresOf(row), row.month).toEqual([...expected, total(payments)]);
    expect(figuresOf(inLot[index]), row.month).toEqual([...expected, total(paidForStays)]);
  }
}

async function checkAgeing(sim) {
  const { items } = await sim.site.manager.get('/reports/ageing');
  expect(items).toHaveLength(sim.model.dealers.length);
  for (const row of items) {
    const outstanding = Math.max(0, sim.model.balance(row.dealerId));
    expect([cents(row.outstanding), sum(PARTS.map((part) => cents(row[part])))]).toEqual([outstanding, outstanding]);
  }
  // All dealers' come from the server's copy, and one dealer's from the database.
  const one = items[booksOf(sim).steps % items.length];
  expect((await sim.site.manager.get(`/reports/ageing?dealerId=${one.dealerId}`)).items).toEqual([one]);
}

async function check(sim) {
  const step = booksOf(sim).steps++;
  if (step % 5 === 0) await checkAgeing(sim);
  if (step % 20 === 0) await checkReport(sim);
}

async function finish(sim) {
  const { statements } = booksOf(sim);
  expect((await sim.site.manager.all('/statements')).reverse()).toEqual(statements);
  expect(statements.map(({ number }) => number)).toEqual(statements.map((_, index) => index + 1));
}

const WANTED = ['overtime', 'adjustment', 'waiver', 'settlement', 'other_charge', 'reversal', 'a skipped month'];

function notYetSeen(sim) {
  const { statements, skips } = booksOf(sim);
  const seen = statements.flatMap(({ lines }) => lines.map(({ kind }) => kind));
  if (skips > 0) seen.push('a skipped month');
  return WANTED.filter((kind) => !seen.includes(kind));
}

export const months = { actions, check, finish, notYetSeen };
