import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { IconButton, TitleHeader } from '../../ui';
import { InboxButton } from './InboxButton';

interface HomeHeaderProps {
  title: string;
  children?: ReactNode;
}

/** A tab's header, with the ways to Search and the inbox. */
export function HomeHeader({ title, children }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <TitleHeader title={title}>
      <IconButton
        icon={Search}
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <InboxButton />
      {children}
    </TitleHeader>
  );
}
