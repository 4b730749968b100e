import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toComparisonKey } from '../../../domain';
import { AppText } from './AppText';
import { Field } from './Field';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface PickerSheetProps<Value> {
  title: string;
  options: PickerOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const MAX_UNFILTERED_COUNT = 25;

export function PickerSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: PickerSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = options.filter(({ label, description = '' }) =>
    toComparisonKey(label + description).includes(toComparisonKey(query))
  );

  function handleSelect(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > MAX_UNFILTERED_COUNT && (
        <Field
          kind="identifier"
          label={t('search.title')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 && (
        <AppText tone="quiet">{t('search.noResults')}</AppText>
      )}
      <View role="radiogroup" aria-label={title}>
        {matches.map(({ value, label, description }) => (
          <OptionRow
            key={value}
            role="radio"
            label={label}
            description={description}
            isChecked={value === selectedValue}
            onPress={() => handleSelect(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
