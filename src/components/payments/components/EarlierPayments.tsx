import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDateInZone, type Payment } from '../../../../domain';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useMember } from '../../../hooks/useMember';
import { maskAccountNumber, useFormat } from '../../../i18n';
import { AppText, Card, DetailRow, LoadingState } from '../../ui';

interface EarlierPaymentsProps {
  payment: Payment;
}

export function EarlierPayments({
  payment,
}: EarlierPaymentsProps): ReactElement {
  const { t } = useTranslation();
  const { organization, today } = useMember();
  const { formatMoney, formatShortDate } = useFormat();
  const { data } = useLiveQuery(`payee:${payment.payeeNameKey}`, (database) =>
    database.watchReleasedToPayee(payment.orgId, payment.payeeNameKey)
  );
  const earlierPayments = data?.filter(({ id }) => id !== payment.id);

  function describePayment({
    updatedAt,
    beneficiaryAccount,
    payeeAccountKey,
  }: Payment): string {
    return [
      formatShortDate(getDateInZone(updatedAt, organization.timeZone), today),
      maskAccountNumber(beneficiaryAccount),
      ...(payeeAccountKey === payment.payeeAccountKey
        ? []
        : [t('payment.otherAccount')]),
    ].join(' · ');
  }

  return (
    <Card title={t('payment.paidToPayee')}>
      {!earlierPayments && <LoadingState isCompact />}
      {earlierPayments?.length === 0 && (
        <AppText variant="detail">{t('payment.noOtherPayments')}</AppText>
      )}
      {earlierPayments?.map((earlier) => (
        <DetailRow
          key={earlier.id}
          label={describePayment(earlier)}
          value={formatMoney(earlier)}
        />
      ))}
    </Card>
  );
}
