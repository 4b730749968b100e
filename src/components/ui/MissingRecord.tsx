import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

interface MissingRecordProps {
  header: ReactElement;
  isLoading: boolean;
}

/** A detail screen whose record has not arrived, or does not exist. */
export function MissingRecord({
  header,
  isLoading,
}: MissingRecordProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={header}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState icon={SearchX} message={t('errors.not_found')} />
      )}
    </Screen>
  );
}
