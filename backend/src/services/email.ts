import { domainToUnicode } from 'node:url';

/** An address as it is stored. A browser may send `bücher.example` as `xn--bcher-kva.example`, and both are one. */
export const spelledEmail = (email: string) =>
  email.replace(/(?<=@).*xn--.*/, (domain) => domainToUnicode(domain) || domain);
