import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod/v3';

/** A form validated by the same field schemas as the server's callables. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  defaultValues: DefaultValues<NoInfer<Values>>
): UseFormReturn<Values> {
  return useForm({ resolver: standardSchemaResolver(schema), defaultValues });
}
