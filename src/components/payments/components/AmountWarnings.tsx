import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  convertAmount,
  exceedsAvailableBalance,
  getRequiredAuthorizations,
  hasEnoughApprovers,
  type Money,
  type PaymentProgress,
} from '../../../../domain';
import { useAccount } from '../../../hooks/useAccount';
import { useMember } from '../../../hooks/useMember';
import { useRates } from '../../../hooks/useRates';
import { Notice } from '../../ui';

interface AmountWarningsProps {
  money: Money;
  debitAccountId: string;
}

/** Neither warning blocks the payment. */
export function AmountWarnings({
  money,
  debitAccountId,
}: AmountWarningsProps): ReactElement {
  const { t } = useTranslation();
  const { user, organization } = useMember();
  const account = useAccount(debitAccountId);
  const rates = useRates();
  const draft: PaymentProgress = {
    orgId: user.orgId,
    status: 'draft',
    createdBy: user.id,
    authorizedBy: [],
    requiredAuthorizations: getRequiredAuthorizations(
      convertAmount(money, organization.reportingCurrency, rates)
    ),
  };

  return (
    <>
      {account && exceedsAvailableBalance(money, account, rates) && (
        <Notice tone="warning" message={t('warnings.overBalance')} />
      )}
      {!hasEnoughApprovers(draft, organization.roster) && (
        <Notice tone="warning" message={t('warnings.notEnoughApprovers')} />
      )}
    </>
  );
}
