import type { ReactElement } from 'react';
import { CURRENCIES } from '../../../domain';
import { useDataStore } from '../../stores/dataStore';
import { PickerSheet } from './PickerSheet';

interface CurrencyPickerProps {
  title: string;
  selectedValue: string;
  onSelect: (currency: string) => void;
  onClose: () => void;
}

/** Lists the currencies of the organization's accounts first. */
export function CurrencyPicker(props: CurrencyPickerProps): ReactElement {
  const accounts = useDataStore((state) => state.accounts) ?? [];
  const currencies = new Set([
    props.selectedValue,
    ...accounts.map(({ currency }) => currency),
    ...CURRENCIES,
  ]);
  return (
    <PickerSheet
      {...props}
      options={[...currencies].map((value) => ({ value, label: value }))}
    />
  );
}
