import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentStatus } from '../../../../domain';
import type { TintedTone } from '../../../theme';
import { Pill } from '../../ui';

interface StatusPillProps {
  status: PaymentStatus;
  /** Replaces the status name. */
  label?: string;
}

const TONES: Record<PaymentStatus, TintedTone> = {
  draft: 'quiet',
  pending_authorization: 'accent',
  authorized: 'good',
  released: 'good',
  rejected: 'danger',
  cancelled: 'quiet',
};

export function StatusPill({ status, label }: StatusPillProps): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={TONES[status]} label={label ?? t(`status.${status}`)} />;
}
