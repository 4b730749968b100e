import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/types';
import {
  AppText,
  BackHeader,
  Card,
  ListSeparator,
  listStyles,
  LoadingState,
  Screen,
} from '../ui';
import { AccountHero } from './components/AccountHero';
import { IntradayChart } from './components/IntradayChart';
import { MovementRow } from './components/MovementRow';
import { useMovements } from './hooks/useMovements';

export function IntradayScreen({
  route,
}: ScreenProps<'Intraday'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount(route.params.accountId);
  const movements = useMovements(route.params.accountId);
  const newestFirst = useMemo(
    () => movements && [...movements].reverse(),
    [movements]
  );

  return (
    <Screen hasList header={<BackHeader title={t('intraday.title')} />}>
      {account && (
        <FlatList
          data={newestFirst}
          renderItem={({ item }) => (
            <MovementRow movement={item} currency={account.currency} />
          )}
          windowSize={5}
          contentContainerStyle={listStyles.content}
          ItemSeparatorComponent={ListSeparator}
          ListHeaderComponent={
            <>
              <AccountHero account={account} />
              <Card variant="large">
                <IntradayChart account={account} movements={movements} />
              </Card>
              <AppText role="heading" variant="label" tone="quiet">
                {t('intraday.movements')}
              </AppText>
            </>
          }
          ListHeaderComponentStyle={listStyles.header}
          ListEmptyComponent={
            movements ? (
              <AppText tone="quiet">{t('intraday.empty')}</AppText>
            ) : (
              <LoadingState />
            )
          }
        />
      )}
    </Screen>
  );
}
