import type { DocumentReference } from 'firebase-admin/firestore';
import {
  AppError,
  buildIntentMessage,
  hasRole,
  INPUT_SCHEMAS,
  isEntitled,
  serializeRequest,
  type OperationInput,
  type OperationName,
  type OperationOutput,
  type Organization,
  type Proof,
  type User,
} from '../../../domain';
import type { Collections } from '../core/collections';
import type { ServerContext } from '../core/context';
import { hashValues } from '../core/crypto';
import { parseInput, type Operation } from '../core/operation';
import { getReceiptRef, replayReceipt } from '../core/receipts';
import type { Evidence, NotificationEvent, Session } from '../core/records';
import { runTransaction, type BufferedTransaction } from '../core/transaction';
import { spendProof } from './proof';

type AccessLevel = 'session' | 'entitled' | 'administrator';

interface Identity<Actor> {
  session: Session;
  user: Actor;
  organization: Organization;
}

export interface Scope<Actor = User> extends Identity<Actor> {
  transaction: BufferedTransaction;
  /** Null when the request carried no proof. */
  evidence: Evidence | null;
  /** Stored in the receipt, whose trigger writes the notifications. */
  events: NotificationEvent[];
}

interface GuardedOperation<
  Name extends OperationName,
  Level extends AccessLevel,
> {
  name: Name;
  access: Level;
  /** Documents to fetch in the same round trip as the session. */
  listPreloads?(
    collections: Collections,
    input: OperationInput<Name>
  ): DocumentReference[];
  execute(
    scope: Scope<Level extends 'session' ? User | null : User>,
    input: OperationInput<Name>
  ): Promise<OperationOutput<Name>>;
  /** Removes secrets from the result before the receipt stores it. */
  redactResult?(result: OperationOutput<Name>): OperationOutput<Name>;
  /** Updates Firebase Auth, which cannot join the transaction. Also runs on a repeat. */
  afterCommit?(
    context: ServerContext,
    input: OperationInput<Name>,
    uid: string
  ): Promise<void>;
}

export function requireProof({ evidence }: Pick<Scope, 'evidence'>): void {
  if (!evidence) {
    throw new AppError('proof_required');
  }
}

async function authenticateCaller(
  transaction: BufferedTransaction,
  uid: string,
  sessionId: string
): Promise<Identity<User | null>> {
  const { sessions, users, organizations } = transaction.collections;
  const session = await transaction.read(sessions.doc(sessionId));
  if (session?.uid !== uid || transaction.now >= session.endsAt) {
    throw new AppError('session_ended');
  }
  const user = await transaction.read(users.doc(uid));
  if (!session.isLive) {
    throw new AppError(
      user?.status === 'suspended' ? 'not_entitled' : 'session_ended'
    );
  }
  const organization = await transaction.read(organizations.doc(session.orgId));
  if (!organization) {
    throw new AppError('not_entitled');
  }
  return { session, user, organization };
}

function checkAccess(user: User | null, access: AccessLevel): void {
  if (access === 'session') {
    return;
  }
  if (!isEntitled(user)) {
    throw new AppError('not_entitled');
  }
  if (access === 'administrator' && !hasRole(user, 'administrator')) {
    throw new AppError('missing_role');
  }
}

/**
 * Defines an operation that checks session, entitlement, receipt and proof, in
 * that order, and commits the spent proof, its writes and its receipt together.
 */
export function defineGuardedOperation<
  Name extends OperationName,
  Level extends AccessLevel,
>(definition: GuardedOperation<Name, Level>): Operation<Name> {
  const { name, access, listPreloads, execute, redactResult, afterCommit } =
    definition;

  return async (context, { uid, sessionId, orgId }, data) => {
    if (!uid || !sessionId) {
      throw new AppError('session_ended');
    }
    const input = parseInput(INPUT_SCHEMAS[name], data);
    const { requestId, proof } = input as {
      requestId?: string;
      proof?: Proof | null;
    };
    // Signature and hash cover `data` as sent, before the schema normalizes it.
    const inputHash = hashValues(serializeRequest(name, data as object));
    const message = buildIntentMessage(sessionId, name, data as object);

    const output = await runTransaction(context, async (transaction) => {
      const { collections } = transaction;
      const receiptRef = requestId
        ? getReceiptRef(collections, uid, requestId)
        : null;
      await transaction.preload(
        [
          collections.sessions.doc(sessionId),
          collections.users.doc(uid),
          orgId ? collections.organizations.doc(orgId) : [],
          receiptRef ?? [],
          proof?.kind === 'signature'
            ? [
                collections.deviceKeys.doc(proof.keyId),
                collections.marketSettings,
              ]
            : [],
          listPreloads?.(collections, input) ?? [],
        ].flat()
      );

      const identity = await authenticateCaller(transaction, uid, sessionId);
      checkAccess(identity.user, access);
      const receipt = receiptRef && (await transaction.read(receiptRef));
      if (receipt) {
        return replayReceipt<OperationOutput<Name>>(receipt, inputHash);
      }
      const subject = {
        ...identity,
        uid,
        deviceId: identity.session.device.id,
      };
      const evidence = proof
        ? await spendProof(context, transaction, subject, proof, message)
        : null;

      const events: NotificationEvent[] = [];
      // `checkAccess` leaves `user` null only for the 'session' level.
      const result = await execute(
        { ...identity, transaction, evidence, events } as Scope,
        input
      );
      if (receiptRef) {
        const resultJson = JSON.stringify(redactResult?.(result) ?? result);
        transaction.set(receiptRef, {
          uid,
          request: { operation: name, inputHash, resultJson },
          evidence,
          events,
          at: transaction.now,
        });
      }
      return result;
    });
    await afterCommit?.(context, input, uid);
    return output;
  };
}
