import Calendar from 'lucide-react-native/icons/calendar';
import { useContext, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldError, PaymentFields, PlainDate } from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { useServices } from '../../../hooks/useServices';
import { describeFieldError, useFormat } from '../../../i18n';
import { LockContext, SelectField } from '../../ui';
import { useValueDateLabel } from '../hooks/useValueDateLabel';

interface ValueDateFieldProps {
  control: Control<PaymentFields>;
}

export function ValueDateField({ control }: ValueDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { today } = useMember();
  const { DatePicker } = useServices().device;
  const { isLocked } = useContext(LockContext);
  const { field, fieldState } = useController({ control, name: 'valueDate' });
  const valueDate = useValueDateLabel(field.value).long;
  const [isPicking, setIsPicking] = useState(false);

  function handleSelect(date: PlainDate): void {
    setIsPicking(false);
    field.onChange(date);
  }

  return (
    <>
      <SelectField
        label={t('payment.valueDate')}
        value={valueDate}
        icon={Calendar}
        error={
          fieldState.error &&
          describeFieldError(t, fieldState.error.message as FieldError)
        }
        onPress={() => setIsPicking(true)}
      />
      {isPicking && !isLocked && (
        <DatePicker
          title={t('payment.valueDate')}
          value={field.value}
          minimumDate={today}
          locale={locale}
          onSelect={handleSelect}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
