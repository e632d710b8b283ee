import { feeAt, isolate, type SpaceRequest, type Stay } from '@lotkeeper/core';
import { momentInWords } from '../calendar';
import type { Actor } from '../context';
import { moneyText, type Block, type Letter } from '../mail/letter';

const OPEN_THE_MAP: Block = { button: { label: 'Open the map', path: '/app/map' } };

export const topicOf = ({ id }: SpaceRequest) => `request:${id}`;

const placeOf = ({ spaceLabel, lotName }: SpaceRequest) => `${spaceLabel} in ${isolate(lotName)}`;
const quoted = (words: string | null): Block[] => (words ? [{ note: words }] : []);
const span = (count: number, unit: 'day' | 'hour') =>
  new Intl.NumberFormat('en', { style: 'unit', unit, unitDisplay: 'long' }).format(count);

export function newRequestLetter(request: SpaceRequest): Letter {
  return {
    subject: `${isolate(request.dealerName)} requests ${placeOf(request)}`,
    topic: topicOf(request),
    blocks: [
      'The space is held until someone answers. Approval starts its clock.',
      ...quoted(request.note),
      { button: { label: 'Open the requests', path: '/app/requests' } },
    ],
  };
}

export function approvalLetter(request: SpaceRequest, stay: Stay, { timeZone, currency }: Actor): Letter {
  const moment = (ms: number) => `${momentInWords(ms, timeZone)} (${timeZone})`;
  const facts: [string, string][] = [
    ['Clock started', moment(stay.startedAtMs)],
    ['Included', span(stay.includedDays, 'day')],
    ['Grace', span(stay.graceHours, 'hour')],
    ['Rate', `${moneyText(stay.rateCents, currency)} a started day`],
  ];
  const { next } = feeAt(stay, stay.startedAtMs);
  if (next) facts.push(['Free until', moment(next.afterMs)], ['First fee', moneyText(next.amountCents, currency)]);
  return {
    subject: `Your request for ${placeOf(request)} is approved`,
    tone: 'good',
    blocks: [
      'The space is yours. Its clock runs with or without a car in it.',
      ...quoted(request.reason),
      { facts },
      { button: { label: 'See the stay', path: `/app/assignments/${request.assignmentId}` } },
    ],
  };
}

export function rejectionLetter(request: SpaceRequest): Letter {
  return {
    subject: `Your request for ${placeOf(request)} was rejected`,
    tone: 'bad',
    blocks: [...quoted(request.reason), 'Nothing is charged. You can request another space.', OPEN_THE_MAP],
  };
}

/** One letter for all of a dealer's. */
export function cancellationLetter(requests: SpaceRequest[], reason: string): Letter {
  const places = new Intl.ListFormat('en').format(requests.map(placeOf));
  const many = requests.length > 1;
  return {
    subject: many ? `${requests.length} of your requests were cancelled` : `Your request for ${places} was cancelled`,
    tone: 'warning',
    blocks: [
      `${places} ${many ? 'are' : 'is'} no longer held for you. Nothing is charged.`,
      { note: reason },
      OPEN_THE_MAP,
    ],
  };
}
