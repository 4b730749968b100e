import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { AppError, type ErrorCode, type SsoSettings } from '../../../../domain';
import type { AsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import type { SsoCredential } from '../../../services/access/credentials';
import type { SsoAttempt } from '../../../services/access/SsoService';
import { useConnectionStore } from '../../../stores/connectionStore';
import { colors, spacing } from '../../../theme';
import { AppText, Button, Row, type ButtonVariant } from '../../ui';

interface SsoButtonProps {
  settings: SsoSettings;
  action: AsyncAction;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** Resolves to false to stop before the provider's page opens. */
  onValidate?: () => Promise<boolean>;
  onCredential: (credential: SsoCredential) => Promise<unknown>;
}

export function SsoButton({
  settings,
  action,
  variant,
  isDisabled,
  onValidate,
  onCredential,
}: SsoButtonProps): ReactElement {
  const { t } = useTranslation();
  const { sso, device } = useServices();
  const isConnected = useConnectionStore((state) => state.isConnected);
  const [attempt, setAttempt] = useState<SsoAttempt | null>(null);

  function failAttempt(code: ErrorCode): void {
    setAttempt(null);
    void action.runTask(() => Promise.reject(new AppError(code)));
  }

  async function handlePress(): Promise<void> {
    if (onValidate && !(await onValidate())) {
      return;
    }
    if (isConnected) {
      setAttempt(sso.createAttempt(settings));
    } else {
      failAttempt('unreachable');
    }
  }

  function handleRedirect(finishedAttempt: SsoAttempt, url: string): void {
    setAttempt(null);
    void action.runTask(async () =>
      onCredential(await sso.completeAttempt(finishedAttempt, url))
    );
  }

  return (
    <>
      <Button
        label={t('signIn.useSso')}
        icon={KeyRound}
        variant={variant}
        isBusy={action.isBusy}
        isDisabled={isDisabled}
        onPress={handlePress}
      />
      {attempt && (
        <Modal
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={() => failAttempt('sso_cancelled')}
        >
          <SafeAreaProvider>
            <SafeAreaView style={styles.page}>
              <Row isSpread style={styles.header}>
                <AppText role="heading" variant="strong">
                  {t('signIn.sso')}
                </AppText>
                <Button
                  variant="link"
                  label={t('common.cancel')}
                  onPress={() => failAttempt('sso_cancelled')}
                />
              </Row>
              <device.SsoView
                authorizationUrl={attempt.authorizationUrl}
                redirectUri={device.ssoRedirectUri}
                accessibilityLabel={t('signIn.sso')}
                onRedirect={(url) => handleRedirect(attempt, url)}
                onLoadError={() => failAttempt('unreachable')}
              />
            </SafeAreaView>
          </SafeAreaProvider>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
