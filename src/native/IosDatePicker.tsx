import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toLocalDate, toPlainDate } from '../../domain';
import { Button, Sheet } from '../components/ui';
import type { DatePickerProps } from '../services/device';
import { colors } from '../theme';

export function IosDatePicker({
  title,
  value,
  minimumDate,
  locale,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  // UIDatePicker clamps an earlier `value` to `minimumDate` without a change event.
  const [selectedDate, setSelectedDate] = useState(
    value < minimumDate ? minimumDate : value
  );

  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => onSelect(selectedDate)}
        />
      }
    >
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={colors.accent}
        locale={locale}
        value={toLocalDate(selectedDate)}
        minimumDate={toLocalDate(minimumDate)}
        onValueChange={(_event, date) => setSelectedDate(toPlainDate(date))}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
