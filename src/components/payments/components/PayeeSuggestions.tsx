import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  getPayeeNameKey,
  type Payment,
  type PaymentFields,
} from '../../../../domain';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useMember } from '../../../hooks/useMember';
import { formatAccountNumber } from '../../../i18n';
import { Card, LinkRow } from '../../ui';

interface PayeeSuggestionsProps {
  form: UseFormReturn<PaymentFields>;
}

const MAX_SUGGESTION_COUNT = 3;
const PAYEE_FIELDS = [
  'beneficiaryName',
  'beneficiaryAccount',
  'bankCode',
] as const;

function listDistinctPayees(payments: Payment[]): Payment[] {
  return payments
    .filter(
      (payment) =>
        payments.find(
          ({ payeeAccountKey }) => payeeAccountKey === payment.payeeAccountKey
        ) === payment
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Offers payees paid before whose name starts with the typed text, until an account is entered. */
export function PayeeSuggestions({
  form,
}: PayeeSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { orgId } = useMember().user;
  const [name, account] = useWatch({
    control: form.control,
    name: ['beneficiaryName', 'beneficiaryAccount'],
  });
  const prefix = getPayeeNameKey(useDebouncedValue(name).trim());
  const { data = [] } = useLiveQuery(
    name && prefix && account === '' ? `payeePrefix:${prefix}` : null,
    (database) => database.watchReleasedByPayeePrefix(orgId, prefix)
  );

  function handleSelect(payment: Payment): void {
    for (const field of PAYEE_FIELDS) {
      form.setValue(field, payment[field], { shouldDirty: true });
    }
    void form.trigger(PAYEE_FIELDS);
  }

  if (data.length === 0) {
    return null;
  }
  return (
    <Card title={t('form.paidBefore')}>
      {listDistinctPayees(data).map((payment) => (
        <LinkRow
          key={payment.id}
          title={payment.beneficiaryName}
          description={formatAccountNumber(payment.beneficiaryAccount)}
          onPress={() => handleSelect(payment)}
        />
      ))}
    </Card>
  );
}
