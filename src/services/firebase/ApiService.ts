import {
  httpsCallable,
  type Functions,
  type FunctionsError,
} from 'firebase/functions';
import {
  AppError,
  type ErrorCode,
  type OperationInput,
  type OperationName,
  type OperationOutput,
} from '../../../domain';

const CALL_TIMEOUT_MS = 20_000;

/** No typed answer arrived, so the operation may or may not have taken effect. */
export class TransportError extends AppError {
  constructor(message: string) {
    super('unreachable', message);
  }
}

export class ApiService {
  constructor(private readonly functions: Functions) {}

  async callOperation<Name extends OperationName>(
    name: Name,
    input: OperationInput<Name>,
    timeout: number = CALL_TIMEOUT_MS
  ): Promise<OperationOutput<Name>> {
    const callable = httpsCallable<OperationInput<Name>, OperationOutput<Name>>(
      this.functions,
      name,
      { timeout }
    );
    try {
      return (await callable(input)).data;
    } catch (error) {
      const { details, message } = error as FunctionsError;
      const code = (details as { code?: ErrorCode } | undefined)?.code;
      if (!code) {
        throw new TransportError(`${name}: ${message}`);
      }
      throw new AppError(code, message);
    }
  }
}
