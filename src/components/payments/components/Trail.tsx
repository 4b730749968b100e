import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  canActOnPayment,
  getDateInZone,
  isTransitionAllowed,
  type ApprovalAction,
  type Payment,
} from '../../../../domain';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useMember } from '../../../hooks/useMember';
import { useFormat } from '../../../i18n';
import { Card, LoadingState } from '../../ui';
import { TrailStep } from './TrailStep';

interface TrailProps {
  payment: Payment;
}

type UpcomingStep = 'submit' | 'authorize' | 'secondAuthorization' | 'release';

function listUpcomingSteps({
  status,
  authorizedBy,
  requiredAuthorizations,
}: Payment): UpcomingStep[] {
  if (!isTransitionAllowed(status, 'reject')) {
    return [];
  }
  const authorizations = (['authorize', 'secondAuthorization'] as const).slice(
    authorizedBy.length,
    requiredAuthorizations
  );
  return [
    ...(status === 'draft' ? (['submit'] as const) : []),
    ...authorizations,
    'release',
  ];
}

export function Trail({ payment }: TrailProps): ReactElement {
  const { t } = useTranslation();
  const { user, organization, today } = useMember();
  const { formatTime, formatDateTime } = useFormat();
  const { data: entries } = useLiveQuery(`trail:${payment.id}`, (database) =>
    database.watchTrail(user.orgId, payment.id)
  );

  function renderEntry({
    id,
    action,
    userId,
    userName,
    reason,
    at,
  }: ApprovalAction): ReactElement {
    const isWithdrawal = action === 'reject' && userId === payment.createdBy;
    return (
      <TrailStep
        key={id}
        state={action === 'reject' || action === 'cancel' ? 'stopped' : 'done'}
        label={t(`trail.done.${isWithdrawal ? 'withdraw' : action}`, {
          name: userName,
        })}
        caption={
          getDateInZone(at, organization.timeZone) === today
            ? formatTime(at)
            : formatDateTime(at)
        }
        reason={reason}
      />
    );
  }

  function renderUpcomingStep(step: UpcomingStep, index: number): ReactElement {
    const isMine =
      index === 0 &&
      canActOnPayment(
        user,
        payment,
        step === 'secondAuthorization' ? 'authorize' : step
      );
    return (
      <TrailStep
        key={step}
        state={index === 0 ? 'next' : 'later'}
        label={t(`trail.upcoming.${step}`)}
        caption={isMine ? t('common.you') : ''}
      />
    );
  }

  return (
    <Card title={t('trail.title')}>
      {entries ? entries.map(renderEntry) : <LoadingState isCompact />}
      {listUpcomingSteps(payment).map(renderUpcomingStep)}
    </Card>
  );
}
