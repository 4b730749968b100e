import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanAct } from '../../../hooks/useCanAct';
import { useServices } from '../../../hooks/useServices';
import { IconButton } from '../../ui';

export function RefreshButton(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  const canAct = useCanAct();
  return (
    <IconButton
      icon={RefreshCw}
      tone="accent"
      label={t('common.refresh')}
      isDisabled={!canAct}
      onPress={() => sync.refreshData()}
    />
  );
}
