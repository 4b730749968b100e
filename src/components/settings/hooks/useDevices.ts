import { useEffect, useEffectEvent, useState } from 'react';
import type { UserDevice } from '../../../../domain';
import { useAsyncTask, type AsyncTask } from '../../../hooks/useAsyncTask';
import { useServices } from '../../../hooks/useServices';

export interface ListedDevice extends UserDevice {
  isCurrent: boolean;
}

interface Devices extends Pick<AsyncTask, 'isBusy' | 'error'> {
  devices: ListedDevice[] | undefined;
  reloadDevices(): void;
  removeDevice(deviceId: string): void;
}

export function useDevices(): Devices {
  const { api, device } = useServices();
  const { isBusy, error, runTask } = useAsyncTask();
  const [devices, setDevices] = useState<ListedDevice[]>();

  async function fetchDevices(): Promise<void> {
    const [identity, result] = await Promise.all([
      device.getIdentity(),
      api.callOperation('listDevices', {}),
    ]);
    setDevices(
      result.devices.map((listed) => ({
        ...listed,
        isCurrent: listed.id === identity.id,
      }))
    );
  }

  const handleMount = useEffectEvent(() => {
    void runTask(fetchDevices);
  });
  useEffect(() => handleMount(), []);

  return {
    devices,
    isBusy,
    error,
    reloadDevices: () => runTask(fetchDevices),
    removeDevice: (deviceId) =>
      runTask(() =>
        api.callOperation('removeDevice', { deviceId }).then(fetchDevices)
      ),
  };
}
