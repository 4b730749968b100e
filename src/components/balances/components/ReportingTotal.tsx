import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  computeReportingTotal,
  type Account,
  type Money,
} from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { useRates } from '../../../hooks/useRates';
import { useReportingCurrency } from '../../../hooks/useReportingCurrency';
import { useFormat } from '../../../i18n';
import { AppText, LargeAmount, Notice, Pill, Row } from '../../ui';

interface ReportingTotalProps {
  accounts: Account[];
}

function listBalances(
  accounts: Account[],
  field: 'availableBalance' | 'ledgerBalance'
): Money[] {
  return accounts.flatMap(({ [field]: amount, currency }) =>
    amount === null ? [] : { amount, currency }
  );
}

export const ReportingTotal = memo(function ReportingTotalView({
  accounts,
}: ReportingTotalProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useMember();
  const { formatMoney, formatShortDate } = useFormat();
  const currency = useReportingCurrency();
  const rates = useRates();
  const availableBalances = listBalances(accounts, 'availableBalance');
  const available = computeReportingTotal(
    availableBalances,
    currency,
    rates,
    today
  );
  const ledger = computeReportingTotal(
    listBalances(accounts, 'ledgerBalance'),
    currency,
    rates,
    today
  );

  if (availableBalances.length === 0) {
    return <AppText tone="quiet">{t('balances.notReported')}</AppText>;
  }
  if (available.amount === null) {
    return (
      <Notice
        tone="warning"
        message={t('balances.missingRate', {
          currencies: available.missingCurrencies.join(', '),
        })}
      />
    );
  }
  return (
    <>
      <AppText variant="caption" tone="quiet">
        {t('balances.totalAvailable')}
      </AppText>
      <LargeAmount amount={available.amount} currency={currency} />
      {ledger.amount !== null && (
        <AppText variant="caption" tone="quiet">
          {t('balances.ledgerValue', {
            amount: formatMoney({ amount: ledger.amount, currency }),
          })}
        </AppText>
      )}
      {availableBalances.length < accounts.length && (
        <AppText variant="caption" tone="warning">
          {t('balances.incomplete')}
        </AppText>
      )}
      {available.staleRateDate && (
        <Row>
          <Pill
            tone="warning"
            icon={Clock}
            label={t('balances.staleRate', {
              date: formatShortDate(available.staleRateDate, today),
            })}
          />
        </Row>
      )}
    </>
  );
});
