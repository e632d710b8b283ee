import { isStaff, type Member, type Organisation } from '@lotkeeper/core';
import { createContext, use } from 'react';
import { moneyFormat } from '@/utils/formatMoney';

/** Given by the member's shell, so it holds for a screen's whole life, a sign-out included. */
export const MemberContext = createContext<{ member: Member; organisation: Organisation } | null>(null);

export function useMember() {
  const signedIn = use(MemberContext);
  if (!signedIn) throw new Error('This screen belongs inside the member shell');
  return { ...signedIn, staff: isStaff(signedIn.member.role) };
}

export const useMoney = () => moneyFormat(useMember().organisation.currency);
