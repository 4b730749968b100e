import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDataStore } from '../../stores/dataStore';
import { HomeHeader } from '../inbox';
import {
  Card,
  EmptyState,
  ListSeparator,
  listStyles,
  LoadingState,
  Screen,
} from '../ui';
import { AccountRow } from './components/AccountRow';
import { RefreshButton } from './components/RefreshButton';
import { ReportingTotal } from './components/ReportingTotal';

export function BalancesScreen(): ReactElement {
  const { t } = useTranslation();
  const accounts = useDataStore((state) => state.accounts);
  return (
    <Screen
      hasList
      header={
        <HomeHeader title={t('tabs.Balances')}>
          <RefreshButton />
        </HomeHeader>
      }
    >
      <FlatList
        data={accounts}
        renderItem={({ item }) => <AccountRow account={item} />}
        windowSize={3}
        contentContainerStyle={listStyles.content}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={
          accounts?.length ? (
            <Card variant="large">
              <ReportingTotal accounts={accounts} />
            </Card>
          ) : null
        }
        ListHeaderComponentStyle={listStyles.header}
        ListEmptyComponent={
          accounts ? (
            <EmptyState icon={Landmark} message={t('balances.empty')} />
          ) : (
            <LoadingState />
          )
        }
      />
    </Screen>
  );
}
