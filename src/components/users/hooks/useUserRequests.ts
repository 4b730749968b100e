import type { UserRequest } from '../../../../domain';
import { useDataStore } from '../../../stores/dataStore';

/** Every pending request and the recently decided ones. Empty for other users than administrators. */
export function useUserRequests(): UserRequest[] | null {
  const pendingRequests = useDataStore((state) => state.pendingRequests);
  const recentRequests = useDataStore((state) => state.recentRequests);
  if (!pendingRequests || !recentRequests) {
    return null;
  }
  return [
    ...new Map(
      [...pendingRequests, ...recentRequests].map((request) => [
        request.id,
        request,
      ])
    ).values(),
  ];
}
