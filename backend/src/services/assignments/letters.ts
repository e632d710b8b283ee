import { dateInWords, isolate, standingFee, type Cents } from '@lotkeeper/core';
import type { AssignmentRow } from '../../db/assignment-rows';
import { momentInWords } from '../calendar';
import type { Reader } from '../context';
import { moneyText, type Block, type Letter } from '../mail/letter';
import { carInWords, termsInWords } from './wording';

const STAYS_LISTED = 50;

export interface ChangedStay {
  /** Missing for a stay that has just been entered for this dealer. */
  before?: AssignmentRow;
  after: AssignmentRow;
}

export interface ChangedAccount {
  dealerId: string;
  dealerName: string;
  stays: ChangedStay[];
  beforeCents: Cents;
  afterCents: Cents;
}

function factsOf({ actor, nowMs }: Reader, row: AssignmentRow): Record<string, string> {
  const Fee = moneyText(standingFee(row, nowMs).amountCents, actor.currency);
  if (row.voidedAtMs !== null) return { Stay: 'Void', Fee };
  const billed = moneyText(row.billedBeforeCents, actor.currency);
  return {
    Arrival: momentInWords(row.startedAtMs, actor.timeZone),
    Departure: row.endedAtMs === null ? 'still parked' : momentInWords(row.endedAtMs, actor.timeZone),
    Terms: termsInWords(row),
    'Billed before': row.billedThrough ? `${billed}, through ${dateInWords(row.billedThrough)}` : 'nothing',
    Fee,
  };
}

/** The fee, and whatever else differs from before. */
function stayBlock(work: Reader, { before, after }: ChangedStay): Block {
  const former = before ? factsOf(work, before) : { 'Billed before': 'nothing' };
  const facts = Object.entries(factsOf(work, after)).flatMap(([label, now]): [string, string][] => {
    if (former[label] === now) return label === 'Fee' ? [[label, now]] : [];
    return [[label, before && former[label] ? `${now} (was ${former[label]})` : now]];
  });
  const { id, spaceLabel, lotName, stockNumber } = after;
  const names = [
    `${spaceLabel}, ${isolate(lotName)}`,
    carInWords(after),
    stockNumber && `stock ${isolate(stockNumber)}`,
  ];
  return {
    title: names.filter(Boolean).join(' · '),
    facts,
    link: { label: 'See the stay', path: `/app/assignments/${id}` },
  };
}

/** One mail for all of a dealer's stays in a correction. It speaks of no other dealer. */
export function correctionLetter(work: Reader, account: ChangedAccount, reason: string | undefined): Letter {
  const { beforeCents, afterCents } = account;
  const feeOf = (row: AssignmentRow) => standingFee(row, work.nowMs).amountCents;
  const stays = account.stays.filter(
    ({ before, after }) =>
      !before ||
      feeOf(before) !== feeOf(after) ||
      termsInWords(before) !== termsInWords(after) ||
      before.billedBeforeCents !== after.billedBeforeCents ||
      after.voidedAtMs !== null,
  );
  const balance = (cents: Cents) => moneyText(Math.abs(cents), work.actor.currency) + (cents < 0 ? ' in credit' : '');
  const what =
    stays.length === 1 ? `Your stay in ${stays[0]?.after.spaceLabel} was` : `${stays.length} of your stays were`;
  const change =
    beforeCents === afterCents ? 'is unchanged' : `goes from ${balance(beforeCents)} to ${balance(afterCents)}`;
  const unlisted = stays.length - STAYS_LISTED;
  return {
    subject: `${what} corrected`,
    tone: afterCents > beforeCents ? 'warning' : 'good',
    blocks: [
      `The balance of ${isolate(account.dealerName)} ${change}.`,
      ...(reason ? [{ note: reason }] : []),
      ...stays.slice(0, STAYS_LISTED).map((stay) => stayBlock(work, stay)),
      ...(unlisted > 0 ? [`The app shows the other ${unlisted}.`] : []),
      { label: 'Balance now', total: balance(afterCents) },
    ],
  };
}
