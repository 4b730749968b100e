import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDataStore } from '../../../stores/dataStore';
import { listLoadedPayments } from '../../../stores/paymentSelectors';
import { Button, Sheet } from '../../ui';
import { DUE_PERIODS, type PaymentFilters } from '../utils/filters';
import { FilterGroup } from './FilterGroup';

interface FilterSheetProps {
  filters: PaymentFilters;
  hasApprovalFilter: boolean;
  onChange: (filters: PaymentFilters) => void;
  onClose: () => void;
}

const APPROVALS = ['authorize', 'release'] as const;

export function FilterSheet({
  filters,
  hasApprovalFilter,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const accounts = useDataStore((state) => state.accounts) ?? [];
  const payments = listLoadedPayments(useDataStore((state) => state.windows));
  const currencies = [
    ...new Set([...accounts, ...payments].map(({ currency }) => currency)),
  ].sort();

  return (
    <Sheet
      title={t('filters.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {hasApprovalFilter && (
        <FilterGroup
          title={t('filters.action')}
          options={APPROVALS.map((value) => ({
            value,
            label: t(`actions.${value}`),
          }))}
          selectedValue={filters.approval}
          onSelect={(approval) => onChange({ ...filters, approval })}
        />
      )}
      <FilterGroup
        title={t('payment.valueDate')}
        options={DUE_PERIODS.map((value) => ({
          value,
          label: t(`filters.due.${value}`),
        }))}
        selectedValue={filters.duePeriod}
        onSelect={(duePeriod) => onChange({ ...filters, duePeriod })}
      />
      <FilterGroup
        title={t('payment.currency')}
        options={currencies.map((value) => ({ value, label: value }))}
        selectedValue={filters.currency}
        onSelect={(currency) => onChange({ ...filters, currency })}
      />
      <FilterGroup
        title={t('payment.debitAccount')}
        options={accounts.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValue={filters.debitAccountId}
        onSelect={(debitAccountId) => onChange({ ...filters, debitAccountId })}
      />
    </Sheet>
  );
}
