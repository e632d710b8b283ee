import { listOf, mailHealthSchema, mailSchema, SECOND_MS, type Mail, type MailStatus } from '@lotkeeper/core';
import { get, post } from './client';
import { POLL_MS, SLOW_POLL_MS, useScreenList, useScreenQuery } from './queries';

const mailsSchema = listOf(mailSchema);
/** Someone is watching a mail go. */
const WATCHING_MS = 2 * SECOND_MS;

export const useMails = (status?: MailStatus) =>
  useScreenList('/mails', mailsSchema, { status }, { pollMs: WATCHING_MS });

export const useMail = (id: string) =>
  useScreenQuery<Mail>({
    queryKey: ['mail', id],
    queryFn: ({ signal }) => get(`/mails/${id}`, mailSchema, { signal }),
    refetchInterval: ({ state }) => (state.data && state.data.status !== 'waiting' ? false : WATCHING_MS),
    gcTime: 0,
  });

export const useMailHealth = ({ watching = false } = {}) =>
  useScreenQuery({
    queryKey: ['mailHealth'],
    queryFn: ({ signal }) => get('/mails/health', mailHealthSchema, { signal }),
    refetchInterval: watching ? POLL_MS : SLOW_POLL_MS,
  });

export const retryMail = (id: string) => post(`/mails/${id}/retry`, mailSchema);
export const sendTestMail = () => post('/mails/test', mailSchema);
