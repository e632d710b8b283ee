import { isIPv4 } from 'node:net';
import type { FastifyRequest } from 'fastify';
import type { Origin } from '../services/accounts/setup';

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(client|connecting)-ip)$/;

const isLoopback = (host: string) =>
  ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));

const namesLoopback = (url: string) => URL.canParse(url) && isLoopback(new URL(url).hostname);

/** A tunnel, a proxy or a rebound DNS name also arrives from loopback, so the request's own headers must agree. */
export function originOf({ ip, headers, server }: FastifyRequest): Origin {
  const { host, publicUrl } = server.context.settings;
  const local =
    isLoopback(host) &&
    namesLoopback(publicUrl) &&
    namesLoopback(`http://${headers.host ?? ''}`) &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));
  return { address: ip, local };
}
