import { useTranslation } from 'react-i18next';
import { showToast } from '../stores/uiStore';
import { useServices } from './useServices';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { device } = useServices();
  return (text) => {
    device.copyText(text);
    showToast(t('common.copied'));
  };
}
