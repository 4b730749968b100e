import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../ui';

interface ReviewPromptProps {
  onReview: () => void;
}

/** Replaces a screen's actions after someone else has changed the payment. */
export function ReviewPrompt({ onReview }: ReviewPromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="warning" message={t('errors.version_conflict')} />
      <Button
        variant="secondary"
        label={t('actions.review')}
        onPress={onReview}
      />
    </>
  );
}
