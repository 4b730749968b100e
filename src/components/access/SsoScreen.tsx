import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useServices } from '../../hooks/useServices';
import type { SsoPage } from '../../stores/uiStore';
import { Button, Screen, TitleHeader } from '../ui';

interface SsoScreenProps {
  page: SsoPage;
}

/** Not a modal: iOS cannot reliably dismiss one that a sheet has presented. */
export function SsoScreen({ page }: SsoScreenProps): ReactElement {
  const { t } = useTranslation();
  const { SsoView, ssoRedirectUri } = useServices().device;

  function handleCancel(): void {
    page.onFailure('sso_cancelled');
  }

  useBackHandler(handleCancel);
  return (
    <Screen
      hasList
      width="wide"
      header={
        <TitleHeader isCompact title={t('signIn.sso')}>
          <Button
            variant="link"
            label={t('common.cancel')}
            onPress={handleCancel}
          />
        </TitleHeader>
      }
    >
      <SsoView
        authorizationUrl={page.url}
        redirectUri={ssoRedirectUri}
        accessibilityLabel={t('signIn.sso')}
        onRedirect={page.onRedirect}
        onLoadError={() => page.onFailure('unreachable')}
      />
    </Screen>
  );
}
