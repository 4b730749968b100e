import type { User } from '../../../../domain';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useMember } from '../../../hooks/useMember';

/** The organization's active and suspended users. */
export function useColleagues(): User[] | undefined {
  const { orgId } = useMember().user;
  return useLiveQuery('members', (database) => database.watchMembers(orgId))
    .data;
}
