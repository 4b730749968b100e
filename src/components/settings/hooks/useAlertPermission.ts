import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { ignoreError } from '../../../services/async';
import type { AlertPermission } from '../../../services/device';

/** Checks again whenever the user returns, since they may come from the system's settings. */
export function useAlertPermission(): AlertPermission {
  const { alerts, device } = useServices();
  const [permission, setPermission] = useState<AlertPermission>('undetermined');
  useEffect(() => {
    function checkPermission(): void {
      alerts.getPermission().then(setPermission, ignoreError);
    }
    checkPermission();
    return device.onLifecycleChange(checkPermission);
  }, [alerts, device]);
  return permission;
}
