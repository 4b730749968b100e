import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type ResolverError,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod/v3';

/** Converts pairs of field name and `FieldError` to a failed validation. */
export function toResolverError<Values extends FieldValues>(
  errors: [name: string, message: string][]
): ResolverError<Values> {
  const entries = errors.map(([name, message]) => [
    name,
    { type: 'validate', message },
  ]);
  return { values: {}, errors: Object.fromEntries(entries) };
}

/** A form validated by the same field schemas as the server's callables. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  defaultValues: DefaultValues<NoInfer<Values>>
): UseFormReturn<Values> {
  return useForm<Values>({
    defaultValues,
    // With @hookform/resolvers, Metro bundles a second, CommonJS copy of react-hook-form.
    resolver(values) {
      const result = schema.safeParse(values);
      return result.success
        ? { values: result.data, errors: {} }
        : toResolverError(
            result.error.issues.map(({ path, message }) => [
              String(path[0]),
              message,
            ])
          );
    },
  });
}
