import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCALES, type Locale } from '../../../domain';
import { LANGUAGES, useFormat } from '../../i18n';
import { PickerSheet } from './PickerSheet';

interface LanguagePickerProps {
  onSelect: (locale: Locale) => void;
  onClose: () => void;
}

const OPTIONS = LOCALES.map((value) => ({
  value,
  label: LANGUAGES[value].name,
}));

export function LanguagePicker({
  onSelect,
  onClose,
}: LanguagePickerProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  return (
    <PickerSheet
      title={t('settings.language')}
      options={OPTIONS}
      selectedValue={locale}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
