import type { ReactElement } from 'react';
import { useMainAccount } from '../../hooks/useMainAccount';
import { useMember } from '../../hooks/useMember';
import { spacing } from '../../theme';
import { InboxButton } from '../inbox';
import { Columns, Screen, TitleHeader } from '../ui';
import { BalancesCard } from './components/BalancesCard';
import { IntradayCard } from './components/IntradayCard';
import { PendingPaymentsCard } from './components/PendingPaymentsCard';
import { SearchBar } from './components/SearchBar';

export function DashboardScreen(): ReactElement {
  const { organization } = useMember();
  const mainAccount = useMainAccount();
  return (
    <Screen
      width="wide"
      header={
        <TitleHeader title={organization.name}>
          <SearchBar />
          <InboxButton />
        </TitleHeader>
      }
    >
      <Columns
        gap={spacing.lg}
        first={<PendingPaymentsCard />}
        second={
          <>
            <BalancesCard />
            {mainAccount && <IntradayCard account={mainAccount} />}
          </>
        }
      />
    </Screen>
  );
}
