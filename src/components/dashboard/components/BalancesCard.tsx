import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDataStore } from '../../../stores/dataStore';
import { AccountRow, ReportingTotal } from '../../balances';
import { AppText, Button, LoadingState } from '../../ui';
import { DashboardCard } from './DashboardCard';

const MAX_ROW_COUNT = 3;

export function BalancesCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accounts = useDataStore((state) => state.accounts);
  const hasMore = (accounts?.length ?? 0) > MAX_ROW_COUNT;
  return (
    <DashboardCard
      title={t('tabs.Balances')}
      accessory={
        hasMore && (
          <Button
            variant="link"
            label={t('dashboard.allAccounts')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Balances' })}
          />
        )
      }
    >
      {!accounts && <LoadingState isCompact />}
      {accounts && (
        <View>
          {accounts.length > 0 ? (
            <ReportingTotal accounts={accounts} />
          ) : (
            <AppText tone="quiet">{t('balances.empty')}</AppText>
          )}
        </View>
      )}
      {accounts?.slice(0, MAX_ROW_COUNT).map((account) => (
        <AccountRow key={account.id} isRaised account={account} />
      ))}
    </DashboardCard>
  );
}
