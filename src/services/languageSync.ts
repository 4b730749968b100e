import { isEntitled } from '../../domain';
import { getDeviceLocale, setLanguage } from '../i18n';
import { useProfileStore } from '../stores/profileStore';
import { useSessionStore } from '../stores/sessionStore';
import { ignoreError } from './async';
import type { DatabaseService } from './firebase/DatabaseService';

/**
 * The language is the user's saved one, else the last one used on this device,
 * else the device's. A choice made on Sign-in becomes the user's saved one.
 */
export async function startLanguageSync(
  database: DatabaseService
): Promise<void> {
  useProfileStore.subscribe(({ locale }, previousProfile) => {
    if (locale && locale !== previousProfile.locale) {
      void setLanguage(locale);
    }
  });

  useSessionStore.subscribe(({ user }, previousState) => {
    if (!user || user === previousState.user) {
      return;
    }
    const { locale, isLocaleUnsaved } = useProfileStore.getState();
    if (!isLocaleUnsaved || user.locale === locale) {
      useProfileStore.setState({
        locale: user.locale ?? locale,
        isLocaleUnsaved: false,
      });
    } else if (isEntitled(user)) {
      // On failure the choice stays unsaved, and the next snapshot tries again.
      database.savePreferences(user.id, { locale }).catch(ignoreError);
    }
  });

  await setLanguage(useProfileStore.getState().locale ?? getDeviceLocale());
}
