import { createContext, useContext } from 'react';
import type { Organization, PlainDate, User } from '../../domain';

/** The entitled user. Every screen behind sign-in has one. */
export interface Member {
  user: User;
  organization: Organization;
  /** In the organization's time zone. */
  today: PlainDate;
}

export const MemberContext = createContext<Member | null>(null);

export function useMember(): Member {
  const member = useContext(MemberContext);
  if (!member) {
    throw new Error('useMember requires a MemberContext provider');
  }
  return member;
}
