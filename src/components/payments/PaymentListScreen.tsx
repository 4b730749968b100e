import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasRole } from '../../../domain';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useCanAct } from '../../hooks/useCanAct';
import { useMember } from '../../hooks/useMember';
import { HomeHeader } from '../inbox';
import { IconButton, Screen } from '../ui';
import { DecisionButtons } from './components/DecisionButtons';
import { ListToolbar } from './components/ListToolbar';
import { PaymentRows } from './components/PaymentRows';
import { SelectionHeader } from './components/SelectionHeader';
import { ViewChips } from './components/ViewChips';
import {
  NO_FILTERS,
  usePaymentList,
  type PaymentView,
} from './hooks/usePaymentList';
import { useSelection } from './hooks/useSelection';

export function PaymentListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useMember();
  const canAct = useCanAct();
  const isApprover = hasRole(user, 'authorizer') || hasRole(user, 'releaser');
  const [view, setView] = useState<PaymentView>(
    isApprover ? 'needsAction' : 'pending_authorization'
  );
  const [filters, setFilters] = useState(NO_FILTERS);
  const list = usePaymentList(view, filters);
  const selection = useSelection(list?.payments ?? []);

  const isFocused = useIsFocused();
  useBackHandler(
    isFocused && selection.isActive ? selection.endSelection : null
  );

  function handleViewChange(newView: PaymentView): void {
    setView(newView);
    setFilters(NO_FILTERS);
    selection.endSelection();
  }

  const header = selection.isActive ? (
    <SelectionHeader selection={selection} />
  ) : (
    <HomeHeader title={t('tabs.Payments')}>
      {hasRole(user, 'initiator') && (
        <IconButton
          icon={Plus}
          tone="accent"
          label={t('form.newPayment')}
          isDisabled={!canAct}
          onPress={() => navigation.navigate('PaymentForm', {})}
        />
      )}
    </HomeHeader>
  );

  return (
    <Screen
      hasList
      width="wide"
      header={header}
      footer={
        selection.payments.length > 0 && (
          <DecisionButtons
            hasCounts
            payments={selection.payments}
            onDecided={selection.removePayments}
            onReview={(paymentId) =>
              navigation.navigate('PaymentDetail', { paymentId })
            }
          />
        )
      }
    >
      <ViewChips view={view} onChange={handleViewChange} />
      <ListToolbar
        view={view}
        filters={filters}
        selection={selection}
        onFiltersChange={setFilters}
      />
      <PaymentRows
        key={view}
        list={list}
        isQueue={view === 'needsAction'}
        selection={selection}
      />
    </Screen>
  );
}
