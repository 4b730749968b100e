import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanAct } from '../../hooks/useCanAct';
import { useFormat } from '../../i18n';
import {
  AppText,
  BackHeader,
  Button,
  Card,
  ConfirmSheet,
  DetailRow,
  ErrorNotice,
  Icon,
  LoadingState,
  Pill,
  Row,
  Screen,
} from '../ui';
import { useDevices, type ListedDevice } from './hooks/useDevices';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const canAct = useCanAct();
  const { devices, isBusy, error, reloadDevices, removeDevice } = useDevices();
  const [deviceToRemove, setDeviceToRemove] = useState<ListedDevice | null>(
    null
  );

  return (
    <Screen header={<BackHeader title={t('settings.devices')} />}>
      <ErrorNotice code={error} />
      {error && (
        <Button
          variant="secondary"
          label={t('common.tryAgain')}
          onPress={reloadDevices}
        />
      )}
      {!devices && !error && <LoadingState />}
      {devices?.map((device) => (
        <Card key={device.id}>
          <Row isSpread>
            <Row>
              <Icon icon={device.isTablet ? Tablet : Smartphone} tone="quiet" />
              <AppText variant="strong">{device.name}</AppText>
            </Row>
            {device.isCurrent ? (
              <Pill tone="accent" label={t('settings.thisDevice')} />
            ) : (
              <Button
                variant="link"
                label={t('settings.removeDevice')}
                isDisabled={!canAct || isBusy}
                onPress={() => setDeviceToRemove(device)}
              />
            )}
          </Row>
          <DetailRow
            label={t('settings.lastSignIn')}
            value={formatDateTime(device.lastSignInAt)}
          />
          {device.hasBiometrics && (
            <AppText variant="caption" tone="quiet">
              {t('biometrics.enabled')}
            </AppText>
          )}
        </Card>
      ))}
      {deviceToRemove && (
        <ConfirmSheet
          title={deviceToRemove.name}
          message={t('settings.removeDeviceHelp')}
          confirmLabel={t('settings.removeDevice')}
          onConfirm={() => removeDevice(deviceToRemove.id)}
          onClose={() => setDeviceToRemove(null)}
        />
      )}
    </Screen>
  );
}
