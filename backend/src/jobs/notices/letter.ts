import { feeAt, firstFeeOf, isolate, type Cents, type FirstFee, type Stay } from '@lotkeeper/core';
import type { AssignmentRow } from '../../db/assignment-rows';
import { carInWords } from '../../services/assignments/wording';
import { dateAt, momentInWords } from '../../services/calendar';
import type { Reader } from '../../services/context';
import { moneyText, type Block, type Letter } from '../../services/mail/letter';

type Told = { told: FirstFee | null };
type Fact = [label: string, value: string];
type Moment = Pick<Reader, 'actor' | 'nowMs'>;

/** What the weekly mail adds. */
export interface Account {
  running: AssignmentRow[];
  /** Below zero it is credit. */
  balanceCents: Cents;
  overdueCents: Cents;
  howToPay: string | null;
}

const WEEKDAYS = new Intl.DateTimeFormat('en', { weekday: 'short', timeZone: 'UTC' });

const weekdayAndTime = (atMs: number, zone: string) =>
  `${WEEKDAYS.format(new Date(dateAt(atMs, zone)))} ${momentInWords(atMs, zone)}`;

function sortOut<Car extends Stay>(cars: Car[], nowMs: number) {
  const charged = cars.filter((car) => car.rateCents > 0);
  return {
    coming: charged.filter((car) => nowMs <= firstFeeOf(car).afterMs),
    begun: charged.filter((car) => nowMs > firstFeeOf(car).afterMs),
    free: cars.filter((car) => car.rateCents === 0),
  };
}

export function noticeSubject(cars: (Stay & Told)[], nowMs: number): string {
  const { coming, begun } = sortOut(cars, nowMs);
  const some = ({ length }: Stay[]) => `${length === 1 ? 'one' : length} of your cars`;
  if (cars.length === 0) return 'Your fees and balance this week';
  if (cars.every(({ told }) => told)) return `The first fee has changed on ${some(cars)}`;
  if (coming.length === 0) return `A fee has begun on ${some(begun)}`;
  return `A fee starts soon on ${some(coming)}${begun.length > 0 ? `, and has begun on ${begun.length} more` : ''}`;
}

const placeOf = (car: AssignmentRow) => `${car.spaceLabel}, ${isolate(car.lotName)}`;

function firstFeeBlock({ actor, nowMs }: Moment, car: AssignmentRow & Told): Block {
  const money = (cents: Cents) => moneyText(cents, actor.currency);
  const { afterMs, amountCents } = firstFeeOf(car);
  const soFarCents = feeAt(car, nowMs).amountCents;

  const facts: Fact[] = [['Space', placeOf(car)]];
  if (car.vin) facts.push(['VIN', car.vin]);
  if (car.stockNumber) facts.push(['Stock number', isolate(car.stockNumber)]);
  if (amountCents > 0) {
    facts.push([soFarCents > 0 ? 'Was free until' : 'Free until', weekdayAndTime(afterMs, actor.timeZone)]);
  }
  facts.push(['First fee', money(amountCents)], ['Daily rate', money(car.rateCents)]);
  if (soFarCents > amountCents) facts.push(['Fee so far', money(soFarCents)]);
  if (car.told) facts.push(['Corrected', 'This replaces the earlier notice']);
  return {
    title: carInWords(car) ?? `The car in ${car.spaceLabel}`,
    facts,
    link: { label: 'See this stay', path: `/app/assignments/${car.id}` },
  };
}

function accountBlocks({ actor, nowMs }: Moment, { running, balanceCents, overdueCents, howToPay }: Account): Block[] {
  const money = (cents: Cents) => moneyText(cents, actor.currency);
  const fees = running.map((car): Fact => [
    [carInWords(car), placeOf(car)].filter(Boolean).join(' in '),
    `${money(feeAt(car, nowMs).amountCents)}, at ${money(car.rateCents)} a day`,
  ]);
  const blocks: Block[] = fees.length > 0 ? [{ title: 'Running fees so far', facts: fees }] : [];
  blocks.push({ label: balanceCents < 0 ? 'Your credit' : 'Your balance', total: money(Math.abs(balanceCents)) });
  if (overdueCents > 0) blocks.push({ facts: [['Of that, overdue', money(overdueCents)]] });
  if (balanceCents > 0 && howToPay) blocks.push({ note: howToPay });
  return [...blocks, { button: { label: 'Open your account', path: '/app/finance' } }];
}

const INTRODUCTIONS = {
  coming:
    'A car that leaves by the time shown pays nothing. After that time the first fee is due, and then grows by the daily rate.',
  begun: 'The free time shown below is over. Each started day adds the daily rate, until the car leaves.',
  free: 'The lot has corrected its terms, and the fee announced earlier will not be charged.',
};

/** The one mail that holds all that a dealer is told at a time: first fees, and once a week the account. */
export function noticeLetter(
  moment: Moment,
  dealerName: string,
  cars: (AssignmentRow & Told)[],
  account: Account | null,
): Letter {
  const { actor, nowMs } = moment;
  const sorted = sortOut(cars, nowMs);
  const section = (name: keyof typeof sorted) =>
    sorted[name].length > 0 ? [INTRODUCTIONS[name], ...sorted[name].map((car) => firstFeeBlock(moment, car))] : [];
  return {
    subject: noticeSubject(cars, nowMs),
    tone: cars.length > sorted.free.length ? 'warning' : undefined,
    blocks: [
      `Hello ${isolate(dealerName)},`,
      ...section('coming'),
      ...section('begun'),
      ...section('free'),
      ...(account ? accountBlocks(moment, account) : []),
      `As of ${momentInWords(nowMs, actor.timeZone)}. Times are the lot's (${actor.timeZone.replaceAll('_', ' ')}).`,
    ],
  };
}
