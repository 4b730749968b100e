import { useEffect, useState } from 'react';
import { parseOrgId, type SignInOptions } from '../../../../domain';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useServices } from '../../../hooks/useServices';
import { RETRY_DELAY_MS, sleep } from '../../../services/async';

/**
 * The options of the organization being typed: undefined until the server
 * responds, and null while it is unreachable. A new `revision` fetches again.
 */
export function useSignInOptions(
  orgIdText: string,
  revision?: unknown
): SignInOptions | null | undefined {
  const { biometrics } = useServices();
  const [response, setResponse] = useState<{
    orgId: string;
    options: SignInOptions | null;
  }>();
  const parsedOrgId = parseOrgId(orgIdText);
  const typedOrgId = parsedOrgId.ok ? parsedOrgId.value : null;
  const orgId = useDebouncedValue(typedOrgId);

  useEffect(() => {
    let isCurrent = true;
    async function fetchWithRetry(): Promise<void> {
      while (orgId && isCurrent) {
        const options = await biometrics
          .fetchSignInOptions(orgId)
          .catch(() => null);
        if (isCurrent) {
          setResponse({ orgId, options });
        }
        if (options) {
          return;
        }
        await sleep(RETRY_DELAY_MS);
      }
    }
    void fetchWithRetry();
    return () => {
      isCurrent = false;
    };
  }, [biometrics, orgId, revision]);

  return response?.orgId === typedOrgId ? response.options : undefined;
}
