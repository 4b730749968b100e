import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldError } from '../../../domain';
import { describeFieldError } from '../../i18n';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Named in the "too long" error. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
}

/** A Field bound to a form whose error messages are `FieldError` codes. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  characterLimit,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message as FieldError | undefined;
  return (
    <Field
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={error && describeFieldError(t, error, characterLimit)}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
