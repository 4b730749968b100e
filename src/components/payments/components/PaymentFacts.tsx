import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  computeAvailableAfter,
  isNegative,
  isTransitionAllowed,
  type Payment,
} from '../../../../domain';
import { useAccount } from '../../../hooks/useAccount';
import { useRates } from '../../../hooks/useRates';
import {
  formatAccountLabel,
  formatAccountNumber,
  useFormat,
} from '../../../i18n';
import { spacing } from '../../../theme';
import { Card, CopyRow, DetailRow } from '../../ui';
import { useValueDateLabel } from '../hooks/useValueDateLabel';

interface PaymentFactsProps {
  payment: Payment;
}

export function PaymentFacts({ payment }: PaymentFactsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const account = useAccount(payment.debitAccountId);
  const rates = useRates();
  const valueDate = useValueDateLabel(payment.valueDate).long;
  const isOpen = isTransitionAllowed(payment.status, 'reject');
  const availableAfter =
    account && isOpen ? computeAvailableAfter(account, [payment], rates) : null;

  return (
    <>
      <Card style={styles.copyRows}>
        <CopyRow
          label={t('payment.account')}
          value={formatAccountNumber(payment.beneficiaryAccount)}
          copiedText={payment.beneficiaryAccount}
        />
        {payment.bankCode !== '' && (
          <CopyRow label={t('payment.bankCode')} value={payment.bankCode} />
        )}
        {payment.reference !== '' && (
          <CopyRow label={t('payment.reference')} value={payment.reference} />
        )}
      </Card>
      <Card>
        <DetailRow label={t('payment.valueDate')} value={valueDate} />
        {account && (
          <DetailRow
            label={t('payment.debitAccount')}
            value={formatAccountLabel(account)}
          />
        )}
        {account && availableAfter !== null && (
          <DetailRow
            label={t('payment.availableAfter')}
            value={formatMoney({
              amount: availableAfter,
              currency: account.currency,
            })}
            tone={isNegative(availableAfter) ? 'danger' : 'default'}
          />
        )}
        <DetailRow
          label={t('payment.createdBy')}
          value={payment.createdByName}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  copyRows: { gap: 0, paddingVertical: spacing.xs },
});
