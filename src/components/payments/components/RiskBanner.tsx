import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getCurrentRisk,
  isAwaitingDecision,
  type Payment,
  type RiskSignal,
} from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { maskAccountNumber } from '../../../i18n';
import { Notice } from '../../ui';

interface RiskBannerProps {
  payment: Payment;
}

/** Signals below the flag are shown quietly, and only while they can inform a decision. */
export function RiskBanner({ payment }: RiskBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { riskFlag, riskScore, riskSignals } = getCurrentRisk(
    payment,
    useMember().organization.roster
  );

  function describeSignal(signal: RiskSignal): string {
    return signal.kind === 'changed_account'
      ? t('risk.signal.changed_account', {
          count: signal.paidCount,
          account: maskAccountNumber(signal.previousAccount),
        })
      : t(`risk.signal.${signal.kind}`);
  }

  const message = riskSignals.map(describeSignal).join('\n');
  if (riskFlag) {
    return (
      <Notice
        tone="warning"
        title={`${t('risk.high')} · ${riskScore}`}
        message={message}
      />
    );
  }
  return message && isAwaitingDecision(payment) ? (
    <Notice tone="quiet" message={message} />
  ) : null;
}
