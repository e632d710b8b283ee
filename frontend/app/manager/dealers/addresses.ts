import type { Dealer, Member } from '@lotkeeper/core';

/** Where a dealer's mail goes. */
export function addressesOf({ id, email }: Dealer, members: Member[]): string[] {
  const people = members.filter(
    ({ dealerId, active, accepted, mailOn }) => dealerId === id && active && accepted && mailOn,
  );
  return [...new Set([...(email ? [email] : []), ...people.map((person) => person.email)])];
}
