import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Sheet } from '../../ui';

export function ForgotPasswordButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label={t('signIn.forgotPassword')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('signIn.forgotPassword')}
        onClose={() => setIsOpen(false)}
      >
        <AppText>{t('signIn.forgotPasswordHelp')}</AppText>
      </Sheet>
    </>
  );
}
