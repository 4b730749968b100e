import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import {
  AppText,
  Button,
  ErrorNotice,
  FormField,
  Logo,
  Notice,
  Screen,
} from '../ui';
import { BiometricButton } from './components/BiometricButton';
import { ForgotPasswordButton } from './components/ForgotPasswordButton';
import { LanguageButton } from './components/LanguageButton';
import { SsoButton } from './components/SsoButton';
import { useSignIn } from './hooks/useSignIn';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const {
    control,
    login,
    task,
    error,
    biometricKind,
    biometricDenial,
    sso,
    submitPassword,
    signInWith,
  } = useSignIn();
  const signOutReason = useSessionStore((state) => state.signOutReason);

  return (
    <Screen
      width="narrow"
      footer={
        biometricKind && (
          <>
            <ErrorNotice code={error} />
            <BiometricButton
              purpose="signIn"
              kind={biometricKind}
              isBusy={task.isBusy}
              onPress={() =>
                task.runTask(() => signInWith({ kind: 'biometric' }))
              }
            />
          </>
        )
      }
    >
      <LanguageButton />
      <Logo />
      <View>
        <AppText role="heading" variant="title">
          {t('common.appName')}
        </AppText>
        <AppText tone="quiet">{t('signIn.tagline')}</AppText>
      </View>
      {signOutReason && (
        <Notice
          tone="accent"
          message={t(`signIn.signedOut.${signOutReason}`)}
        />
      )}
      <FormField
        control={control}
        name="orgId"
        kind="identifier"
        label={t('signIn.orgId')}
      />
      <FormField
        control={control}
        name="userId"
        kind="username"
        label={t('signIn.userId')}
      />
      <FormField
        control={control}
        name="password"
        kind="password"
        label={t('signIn.password')}
        enterKeyHint="go"
        onSubmitEditing={submitPassword}
      />
      {biometricDenial && biometricDenial !== error && (
        <Notice tone="quiet" message={t(`errors.${biometricDenial}`)} />
      )}
      {!biometricKind && <ErrorNotice code={error} />}
      <Button
        label={t('actions.signIn')}
        variant={biometricKind ? 'secondary' : 'primary'}
        isBusy={task.isBusy}
        onPress={submitPassword}
        style={styles.submit}
      />
      {sso && (
        <SsoButton
          settings={sso}
          variant="secondary"
          task={task}
          onCredential={signInWith}
        />
      )}
      <View>
        <Button
          variant="link"
          label={t('access.request')}
          onPress={() =>
            navigation.navigate('RequestAccess', { orgId: login.orgId })
          }
        />
        <Button
          variant="link"
          label={t('access.activate')}
          onPress={() => navigation.navigate('Activate', login)}
        />
        <ForgotPasswordButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
});
