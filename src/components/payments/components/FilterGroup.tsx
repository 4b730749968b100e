import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Chip, Row } from '../../ui';

interface FilterGroupProps<Value> {
  title: string;
  options: { value: Value; label: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value | undefined) => void;
}

export function FilterGroup<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
}: FilterGroupProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="caption" tone="quiet">
        {title}
      </AppText>
      <Row role="radiogroup" aria-label={title}>
        <Chip
          label={t('filters.all')}
          isSelected={!selectedValue}
          onPress={() => onSelect(undefined)}
        />
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </Row>
    </>
  );
}
