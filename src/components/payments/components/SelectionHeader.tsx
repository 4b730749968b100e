import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TitleHeader } from '../../ui';
import type { Selection } from '../hooks/useSelection';

interface SelectionHeaderProps {
  selection: Selection;
}

export function SelectionHeader({
  selection,
}: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TitleHeader
      isCompact
      title={t('selection.title', { total: selection.payments.length })}
    >
      <IconButton
        icon={X}
        label={t('selection.end')}
        onPress={selection.endSelection}
      />
    </TitleHeader>
  );
}
