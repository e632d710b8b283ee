import type { Cents } from '@lotkeeper/core';

/** A `path` leads into the app, as `/app/requests`, and is left out while PUBLIC_URL is loopback. A `url` always shows. */
export type Link = { label: string; path: string } | { label: string; url: string };

export type Block =
  /** A paragraph. */
  | string
  /** A box of labelled values: a car, a payment, the terms. */
  | { title?: string; facts: [label: string, value: string][]; link?: Link }
  /** The one figure that the mail is about. */
  | { label: string; total: string }
  /** Words set apart, such as a typed reason or how to pay. */
  | { note: string }
  | { button: Link };

/** A file by reference. It is made when the mail is sent. */
export interface Enclosure {
  kind: 'statement' | 'receipt';
  id: string;
}

/** What a mail says, as plain text throughout. The frame adds the organisation's name, and escapes all of it. */
export interface Letter {
  subject: string;
  /** The subject, unless given. */
  heading?: string;
  tone?: 'good' | 'warning' | 'bad';
  blocks: Block[];
  enclosure?: Enclosure;
  /** Names what it is about, as `statement:ID`, so that its mails can be found or withdrawn. */
  topic?: string;
}

const formats = new Map<string, Intl.NumberFormat>();

/** "$1,234.50". Two decimals in every currency, so that what is written is never a rounding of what is charged. */
export function moneyText(cents: Cents, currency: string): string {
  const format =
    formats.get(currency) ??
    new Intl.NumberFormat('en', { style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 2 });
  formats.set(currency, format);
  return format.format(cents / 100);
}
