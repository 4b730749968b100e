import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isNegative, type Movement } from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { useFormat } from '../../../i18n';
import { Amount, AppText, Card, Row } from '../../ui';

interface MovementRowProps {
  movement: Movement;
  currency: string;
}

export const MovementRow = memo(function MovementRowView({
  movement,
  currency,
}: MovementRowProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMember().organization;
  const { formatAmount, formatTime } = useFormat();
  const { amount, runningBalance } = movement;
  return (
    <Card>
      <Row isSpread>
        <AppText>{movement.description}</AppText>
        <Amount
          amount={amount}
          currency={currency}
          tone={isNegative(amount) ? 'default' : 'good'}
        />
      </Row>
      <Row isSpread>
        <AppText variant="caption" tone="quiet">
          {movement.hasTimeOfDay
            ? formatTime(movement.time, timeZone)
            : t('dates.today')}
        </AppText>
        {runningBalance !== null && (
          <AppText variant="caption" tone="quiet">
            {t('intraday.runningBalance', {
              amount: formatAmount(runningBalance, currency),
            })}
          </AppText>
        )}
      </Row>
    </Card>
  );
});
