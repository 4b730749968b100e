import type { z } from 'zod/v3';
import {
  AppError,
  INPUT_SCHEMAS,
  type OperationInput,
  type OperationName,
  type OperationOutput,
} from '../../../domain';
import type { Caller, ServerContext } from './context';

export type Operation<Name extends OperationName> = (
  context: ServerContext,
  caller: Caller,
  data: unknown
) => Promise<OperationOutput<Name>>;

const MAX_MESSAGE_LENGTH = 300;

export function parseInput<Schema extends z.ZodTypeAny>(
  schema: Schema,
  data: unknown
): z.infer<Schema> {
  const result = schema.safeParse(data);
  if (!result.success) {
    const message = result.error.issues
      .map((issue) => `${issue.path.join('.') || 'input'}: ${issue.message}`)
      .join('; ');
    throw new AppError('invalid_input', message.slice(0, MAX_MESSAGE_LENGTH));
  }
  return result.data;
}

/** Defines an operation that needs no session. */
export function definePublicOperation<Name extends OperationName>(
  name: Name,
  execute: (
    context: ServerContext,
    input: OperationInput<Name>,
    caller: Caller
  ) => Promise<OperationOutput<Name>>
): Operation<Name> {
  return async (context, caller, data) =>
    execute(context, parseInput(INPUT_SCHEMAS[name], data), caller);
}
