import { dateInWords, isolate, toCents, type Cents, type Entry } from '@lotkeeper/core';
import { moneyText, type Letter } from '../mail/letter';

export function receiptLetter(payment: Entry, balanceCents: Cents, currency: string): Letter {
  const money = (cents: Cents) => moneyText(cents, currency);
  const excessCents = payment.excess ? toCents(payment.excess) : 0;
  const received = money(toCents(payment.amount) + excessCents);

  const facts: [string, string][] = [['Date', dateInWords(payment.date)]];
  if (payment.reference) facts.push(['Reference', payment.reference]);
  if (excessCents > 0) facts.push(['Kept as credit', money(excessCents)]);
  facts.push([balanceCents < 0 ? 'Your credit now' : 'Outstanding now', money(Math.abs(balanceCents))]);

  return {
    subject: `Receipt for your payment of ${received}`,
    tone: 'good',
    blocks: [
      `Thank you. We have recorded this payment from ${isolate(payment.dealerName)}. The receipt is attached.`,
      { label: 'Received', total: received },
      { facts, link: { label: 'Open your account', path: '/app/my-finance' } },
    ],
    enclosure: { kind: 'receipt', id: payment.id },
    topic: paymentTopic(payment.id),
  };
}

export const paymentTopic = (paymentId: string) => `payment:${paymentId}`;
