import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  isNegative,
  listAmounts,
  sumByCurrency,
  type Payment,
} from '../../../../domain';
import { formatAccountLabel, useFormat } from '../../../i18n';
import { Card, DetailRow, LargeAmount, Notice } from '../../ui';
import { useBalancesAfter } from '../hooks/useBalancesAfter';
import { PayeeDetails } from './PayeeDetails';
import { PayeeList } from './PayeeList';
import { PaymentWarnings } from './PaymentWarnings';
import { RiskBanner } from './RiskBanner';

interface ApprovalSummaryProps {
  payments: Payment[];
}

export function ApprovalSummary({
  payments,
}: ApprovalSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const balances = useBalancesAfter(payments);
  const overdrawnLabels = balances
    .filter(({ amount }) => isNegative(amount))
    .map(({ account }) => formatAccountLabel(account));
  const onlyPayment = payments.length === 1 ? payments[0] : undefined;

  return (
    <>
      <View>
        {listAmounts(sumByCurrency(payments)).map((total) => (
          <LargeAmount key={total.currency} {...total} />
        ))}
      </View>
      {onlyPayment && <PayeeDetails payment={onlyPayment} />}
      {onlyPayment && <RiskBanner payment={onlyPayment} />}
      {overdrawnLabels.length > 0 && (
        <Notice
          tone="warning"
          message={t('warnings.overdrawn', {
            accounts: overdrawnLabels.join(', '),
          })}
        />
      )}
      <PaymentWarnings payments={payments} />
      {!onlyPayment && <PayeeList payments={payments} />}
      {balances.length > 0 && (
        <Card variant="raised" title={t('payment.availableAfter')}>
          {balances.map(({ account, amount }) => (
            <DetailRow
              key={account.id}
              label={formatAccountLabel(account)}
              value={formatMoney({ amount, currency: account.currency })}
              tone={isNegative(amount) ? 'danger' : 'default'}
            />
          ))}
        </Card>
      )}
    </>
  );
}
