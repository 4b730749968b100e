import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isNegative, type Account } from '../../../../domain';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { maskAccountNumber, useFormat } from '../../../i18n';
import { Amount, AppText, cardStyles, Row, Touchable } from '../../ui';

interface AccountRowProps {
  account: Account;
  isRaised?: boolean;
}

export const AccountRow = memo(function AccountRowView({
  account,
  isRaised,
}: AccountRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount } = useFormat();
  const { availableBalance, ledgerBalance, currency } = account;
  return (
    <Touchable
      onPress={() => navigation.navigate('Intraday', { accountId: account.id })}
      style={[cardStyles.plain, isRaised && cardStyles.raised]}
    >
      <Row isSpread>
        <AppText variant="strong">{account.name}</AppText>
        {availableBalance !== null && (
          <Amount
            amount={availableBalance}
            currency={currency}
            tone={isNegative(availableBalance) ? 'danger' : 'default'}
          />
        )}
      </Row>
      <Row isSpread>
        <AppText variant="caption" tone="quiet">
          {maskAccountNumber(account.number)}
        </AppText>
        <AppText variant="caption" tone="quiet">
          {ledgerBalance === null
            ? t('balances.notReported')
            : t('balances.ledgerValue', {
                amount: formatAmount(ledgerBalance, currency),
              })}
        </AppText>
      </Row>
    </Touchable>
  );
});
