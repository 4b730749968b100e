import {
  AppError,
  type OpenedSession,
  type OperationName,
  type OperationOutput,
} from '../../domain';
import type { ServerContext } from '../../functions/src/core/context';
import { OPERATIONS } from '../../functions/src/operations';
import { FUNCTIONS_URL, HOST } from '../environment';

export interface ActorSession extends OpenedSession {
  orgId: string;
  idToken: string;
}

/** Sends `data` to a server operation. A refusal rejects with `AppError`. */
export type Transport = <Name extends OperationName>(
  name: Name,
  data: unknown,
  session?: ActorSession | null
) => Promise<OperationOutput<Name>>;

/** Calls operations in this process, where they can race and `context.now` can be set. */
export function createDirectTransport(context: ServerContext): Transport {
  return (name, data, session) =>
    OPERATIONS[name](
      context,
      {
        uid: session?.uid ?? null,
        sessionId: session?.sessionId ?? null,
        orgId: session?.orgId ?? null,
        ipAddress: HOST,
      },
      data
    );
}

/** Calls the Functions emulator, as the app does. */
export const httpTransport: Transport = async (name, data, session) => {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  if (error) {
    throw new AppError(
      error.details?.code ?? 'unexpected',
      `${name}: ${error.status} ${error.message}`
    );
  }
  return result;
};
