import { useEffect, useState } from 'react';
import { parseOrgId, type SignInOptions } from '../../../../domain';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useServices } from '../../../hooks/useServices';
import { ignoreError } from '../../../services/async';
import { useConnectionStore } from '../../../stores/connectionStore';

/**
 * The options of the organization being typed. Null until the server answers:
 * the password works without them. A new `revision` asks again.
 */
export function useSignInOptions(
  orgIdText: string,
  revision?: unknown
): SignInOptions | null {
  const { biometrics } = useServices();
  const isConnected = useConnectionStore((state) => state.isConnected);
  const [answer, setAnswer] = useState<{
    orgId: string;
    options: SignInOptions;
  }>();
  const parsedOrgId = parseOrgId(orgIdText);
  const typedOrgId = parsedOrgId.ok ? parsedOrgId.value : null;
  const orgId = useDebouncedValue(typedOrgId);

  useEffect(() => {
    let isCurrent = true;
    if (orgId && isConnected) {
      biometrics
        .fetchSignInOptions(orgId)
        .then(
          (options) => isCurrent && setAnswer({ orgId, options }),
          ignoreError
        );
    }
    return () => {
      isCurrent = false;
    };
  }, [biometrics, orgId, isConnected, revision]);

  return answer?.orgId === typedOrgId ? answer.options : null;
}
