import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserRequest } from '../../../../domain';
import { Pill } from '../../ui';

type RequestStatusPillProps = Pick<UserRequest, 'status'>;

const TONES = {
  pending: 'accent',
  approved: 'good',
  rejected: 'danger',
} as const;

export function RequestStatusPill({
  status,
}: RequestStatusPillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill tone={TONES[status]} label={t(`users.requestStatus.${status}`)} />
  );
}
