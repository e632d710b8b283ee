import type { MailStatus } from '@lotkeeper/core';
import type { Generated, GeneratedAlways } from 'kysely';

export interface MailTables {
  mails: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    orgId: string;
    letterId: string;
    kind: 'letter' | 'notice' | 'weekly' | 'link';
    audience: 'dealer' | 'staff' | 'person';
    dealerId: string | null;
    address: string;
    subject: string;
    topic: string | null;
    letter: object | null;
    status: Generated<MailStatus>;
    error: string | null;
    refused: Generated<boolean>;
    outdated: Generated<boolean>;
    attempts: Generated<number>;
    claimed: Generated<boolean>;
    dueAt: Date;
    giveUpAt: Date;
    createdAt: Date;
    triedAt: Date | null;
  };
  notices: {
    seq: GeneratedAlways<number>;
    orgId: string;
    dealerId: string;
    assignmentId: string;
    mailId: string;
    freeUntil: Date;
    amountCents: number;
    sentTo: string | null;
    sentAt: Date | null;
  };
  noticeRounds: { orgId: string; morningOn: string | null; upgradedSeq: Generated<number>; upgradedAt: Date | null };
}

export const MAIL_PRIVILEGES = { mails: 'select', notices: 'select' };
