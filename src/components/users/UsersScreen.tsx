import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import type { User, UserRequest } from '../../../domain';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCanAct } from '../../hooks/useCanAct';
import { useDataStore } from '../../stores/dataStore';
import { HomeHeader } from '../inbox';
import {
  AppText,
  Card,
  IconButton,
  ListSeparator,
  listStyles,
  LoadingState,
  Screen,
  SectionTitle,
} from '../ui';
import { RequestRow } from './components/RequestRow';
import { UserRow } from './components/UserRow';
import { useColleagues } from './hooks/useColleagues';

interface Section {
  title: string;
  isLoaded: boolean;
  data: readonly (User | UserRequest)[];
}

export function UsersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAct = useCanAct();
  const requests = useDataStore((state) => state.pendingRequests);
  const colleagues = useColleagues();
  const sections: Section[] = [
    {
      title: t('users.requests'),
      isLoaded: requests !== null,
      data: requests ?? [],
    },
    {
      title: t('users.people'),
      isLoaded: colleagues !== undefined,
      data: colleagues ?? [],
    },
  ];

  // Only the requests can be empty: the people include the administrator.
  function renderPlaceholder({ isLoaded, data }: Section): ReactElement | null {
    if (data.length > 0) {
      return null;
    }
    return (
      <Card>
        {isLoaded ? (
          <AppText tone="quiet">{t('users.noRequests')}</AppText>
        ) : (
          <LoadingState isCompact />
        )}
      </Card>
    );
  }

  return (
    <Screen
      hasList
      header={
        <HomeHeader title={t('tabs.Users')}>
          <IconButton
            icon={UserPlus}
            tone="accent"
            label={t('users.add')}
            isDisabled={!canAct}
            onPress={() => navigation.navigate('AddUser')}
          />
        </HomeHeader>
      }
    >
      <SectionList
        sections={sections}
        renderItem={({ item }) =>
          'requestedRoles' in item ? (
            <RequestRow request={item} />
          ) : (
            <UserRow user={item} />
          )
        }
        renderSectionHeader={({ section }) => (
          <SectionTitle title={section.title} />
        )}
        renderSectionFooter={({ section }) => renderPlaceholder(section)}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={listStyles.content}
        ItemSeparatorComponent={ListSeparator}
      />
    </Screen>
  );
}
