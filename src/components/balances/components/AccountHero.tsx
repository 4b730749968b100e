import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { formatAccountNumber, useFormat } from '../../../i18n';
import { AppText, Card, CopyRow, DetailRow, LargeAmount } from '../../ui';

interface AccountHeroProps {
  account: Account;
}

export function AccountHero({ account }: AccountHeroProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMember().organization;
  const { formatMoney, formatDateTime } = useFormat();
  const { availableBalance, ledgerBalance, currency, updatedAt } = account;
  return (
    <Card variant="large">
      <AppText variant="strong">{account.name}</AppText>
      <AppText variant="caption" tone="quiet">
        {availableBalance === null
          ? t('balances.notReported')
          : t('balances.available')}
      </AppText>
      {availableBalance !== null && (
        <LargeAmount amount={availableBalance} currency={currency} />
      )}
      {ledgerBalance !== null && (
        <DetailRow
          label={t('balances.ledger')}
          value={formatMoney({ amount: ledgerBalance, currency })}
        />
      )}
      {updatedAt !== null && (
        <DetailRow
          label={t('balances.reportedAt')}
          value={formatDateTime(updatedAt, timeZone)}
        />
      )}
      <CopyRow
        label={t('payment.account')}
        value={formatAccountNumber(account.number)}
        copiedText={account.number}
      />
    </Card>
  );
}
