import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_LENGTH,
  parseAmount,
  parseReason,
  type Decimal,
  type Decision,
  type Payment,
} from '../../../../domain';
import { describeFieldError, useFormat } from '../../../i18n';

/** What a decision needs typed: a reason to reject, or a flagged payment's amount. */
export interface DecisionInput {
  kind: 'reason' | 'amount' | null;
  text: string;
  error: string | undefined;
  reason: string | null;
  typedAmount: Decimal | null;
  setText(text: string): void;
  validateText(): Promise<boolean>;
}

export function useDecisionInput(
  action: Decision,
  flaggedPayment: Payment | null
): DecisionInput {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [text, setText] = useState('');
  const [isValidated, setIsValidated] = useState(false);

  const reason = action === 'reject' ? parseReason(text) : null;
  const amount =
    !reason && flaggedPayment
      ? parseAmount(text, flaggedPayment.currency, locale)
      : null;

  function getError(): string | undefined {
    const result = reason ?? amount;
    if (result && !result.ok) {
      return describeFieldError(t, result.error, MAX_LENGTH.reason);
    }
    return amount?.ok && amount.value !== flaggedPayment?.amount
      ? t('errors.typed_amount_mismatch')
      : undefined;
  }

  return {
    kind: (reason && 'reason') ?? (amount && 'amount'),
    text,
    error: isValidated ? getError() : undefined,
    reason: reason?.ok ? reason.value : null,
    typedAmount: amount?.ok ? amount.value : null,
    setText(newText) {
      setText(newText);
      setIsValidated(false);
    },
    async validateText() {
      setIsValidated(true);
      return getError() === undefined;
    },
  };
}
