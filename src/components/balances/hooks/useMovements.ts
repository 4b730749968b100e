import type { Movement } from '../../../../domain';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useMember } from '../../../hooks/useMember';

/** Today's movements, oldest first. */
export function useMovements(accountId: string): Movement[] | undefined {
  const { user, today } = useMember();
  return useLiveQuery(`movements:${accountId}:${today}`, (database) =>
    database.watchMovements(user.orgId, accountId, today)
  ).data;
}
