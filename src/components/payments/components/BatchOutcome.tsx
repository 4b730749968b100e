import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Notice } from '../../ui';
import type { Outcome } from '../hooks/useDecision';
import type { DecisionName } from '../utils/decisions';
import { PayeeLine } from './PayeeLine';

interface BatchOutcomeProps {
  name: DecisionName;
  outcome: Outcome;
}

export function BatchOutcome({
  name,
  outcome: { decidedCount, failures },
}: BatchOutcomeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {decidedCount > 0 && (
        <Notice
          tone="good"
          message={t(`decision.done.${name}`, { count: decidedCount })}
        />
      )}
      {failures.length > 0 && (
        <>
          <Notice
            tone="danger"
            message={t('decision.failed', { count: failures.length })}
          />
          <Card variant="raised">
            {failures.map(({ payment, error }) => (
              <PayeeLine key={payment.id} payment={payment}>
                <AppText variant="caption" tone="danger">
                  {t(`errors.${error}`)}
                </AppText>
              </PayeeLine>
            ))}
          </Card>
        </>
      )}
    </>
  );
}
