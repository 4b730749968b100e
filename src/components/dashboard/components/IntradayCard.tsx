import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../../../../domain';
import { IntradayChart, useMovements } from '../../balances';
import { AppText } from '../../ui';
import { DashboardCard } from './DashboardCard';

interface IntradayCardProps {
  account: Account;
}

export function IntradayCard({ account }: IntradayCardProps): ReactElement {
  const { t } = useTranslation();
  const movements = useMovements(account.id);
  return (
    <DashboardCard
      title={t('intraday.title')}
      accessory={
        <AppText variant="caption" tone="quiet">
          {account.name} · {account.currency}
        </AppText>
      }
    >
      <IntradayChart account={account} movements={movements} />
    </DashboardCard>
  );
}
