import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Locale, Preferences } from '../../../../domain';
import { useAsyncTask } from '../../../hooks/useAsyncTask';
import { useCanAct } from '../../../hooks/useCanAct';
import { useMember } from '../../../hooks/useMember';
import { useReportingCurrency } from '../../../hooks/useReportingCurrency';
import { useServices } from '../../../hooks/useServices';
import { LANGUAGES, useFormat } from '../../../i18n';
import { useProfileStore } from '../../../stores/profileStore';
import {
  AppText,
  Button,
  Card,
  CurrencyPicker,
  ErrorNotice,
  LanguagePicker,
  LinkRow,
  Notice,
  OptionRow,
} from '../../ui';
import { useAlertPermission } from '../hooks/useAlertPermission';

export function PreferenceSettings(): ReactElement {
  const { t } = useTranslation();
  const { database, device } = useServices();
  const { user } = useMember();
  const { locale } = useFormat();
  const currency = useReportingCurrency();
  const permission = useAlertPermission();
  const { isBusy, error, runTask } = useAsyncTask();
  const [openPicker, setOpenPicker] = useState<'language' | 'currency' | null>(
    null
  );
  const isDisabled = !useCanAct() || isBusy;

  function savePreferences(preferences: Partial<Preferences>): void {
    void runTask(() => database.savePreferences(user.id, preferences));
  }

  function handleLanguageSelect(newLocale: Locale): void {
    useProfileStore.setState({
      locale: newLocale,
      isLocaleUnsaved: newLocale !== user.locale,
    });
    savePreferences({ locale: newLocale });
  }

  return (
    <Card title={t('settings.preferences')}>
      <ErrorNotice code={error} />
      <LinkRow
        title={t('settings.language')}
        isDisabled={isDisabled}
        onPress={() => setOpenPicker('language')}
      >
        <AppText tone="quiet">{LANGUAGES[locale].name}</AppText>
      </LinkRow>
      <LinkRow
        title={t('settings.reportingCurrency')}
        isDisabled={isDisabled}
        onPress={() => setOpenPicker('currency')}
      >
        <AppText tone="quiet">{currency}</AppText>
      </LinkRow>
      <OptionRow
        role="switch"
        label={t('inbox.title')}
        description={
          device.pushChannel ? undefined : t('settings.alertsWhileOpen')
        }
        isChecked={user.notificationsEnabled}
        isDisabled={isDisabled}
        onPress={() =>
          savePreferences({ notificationsEnabled: !user.notificationsEnabled })
        }
      />
      {permission === 'denied' && (
        <>
          <Notice tone="quiet" message={t('settings.alertsDenied')} />
          <Button
            variant="link"
            label={t('settings.openSystemSettings')}
            onPress={() => runTask(() => device.alerts.openSystemSettings())}
          />
        </>
      )}
      {openPicker === 'language' && (
        <LanguagePicker
          onSelect={handleLanguageSelect}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'currency' && (
        <CurrencyPicker
          title={t('settings.reportingCurrency')}
          selectedValue={currency}
          onSelect={(reportingCurrency) =>
            savePreferences({ reportingCurrency })
          }
          onClose={() => setOpenPicker(null)}
        />
      )}
    </Card>
  );
}
