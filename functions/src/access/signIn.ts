import {
  AppError,
  buildChallengeMessage,
  SESSION_DURATION_MS,
  type OperationInput,
} from '../../../domain';
import type { ServerContext } from '../core/context';
import { generateId, hashValues } from '../core/crypto';
import { definePublicOperation } from '../core/operation';
import type { Session } from '../core/records';
import { runTransaction, type BufferedTransaction } from '../core/transaction';
import { syncClaims } from './authAccounts';
import {
  isBiometricMarket,
  readValidKey,
  removeKeys,
  renewKey,
  requireBiometricMarket,
} from './deviceKeys';
import { decodeIdToken, PROOF_LIFETIME_MS, spendProof } from './proof';

type SessionInput = OperationInput<'openSession'>;

/** An unknown organization gets the same answer as one with neither feature. */
export const getSignInOptions = definePublicOperation(
  'getSignInOptions',
  (context, { orgId, keyId }) =>
    runTransaction(context, async (transaction) => {
      const { organizations, marketSettings } = transaction.collections;
      await transaction.preload([organizations.doc(orgId), marketSettings]);
      const organization = await transaction.read(organizations.doc(orgId));
      const key = keyId ? await readValidKey(transaction, keyId) : null;
      return {
        biometricsAllowed: await isBiometricMarket(transaction, organization),
        isKeyValid: key?.orgId === orgId,
        sso: organization?.ssoEnabled ? organization.sso : null,
      };
    })
);

export const createChallenge = definePublicOperation(
  'createChallenge',
  (context, { keyId }) =>
    runTransaction(context, async (transaction) => {
      const { organizations, challenges } = transaction.collections;
      const key = await readValidKey(transaction, keyId);
      if (!key) {
        throw new AppError('biometric_key_invalid');
      }
      await requireBiometricMarket(
        transaction,
        await transaction.read(organizations.doc(key.orgId))
      );
      const challenge = generateId();
      const expiresAt = transaction.now + PROOF_LIFETIME_MS;
      transaction.set(challenges.doc(challenge), {
        keyId,
        expiresAt,
        deleteAt: new Date(expiresAt),
      });
      return { challenge };
    })
);

/** Returns whom `proof` claims to identify, and the message that a signature must cover. */
async function readProofClaim(
  context: ServerContext,
  transaction: BufferedTransaction,
  proof: SessionInput['proof']
): Promise<{ uid: string; message: string }> {
  if (proof.kind === 'token') {
    const { uid } = await decodeIdToken(context, proof.idToken);
    return { uid, message: '' };
  }
  const key = await readValidKey(transaction, proof.keyId);
  if (!key) {
    throw new AppError('biometric_key_invalid');
  }
  const challengeRef = transaction.collections.challenges.doc(proof.challenge);
  const challenge = await transaction.read(challengeRef);
  if (challenge?.keyId !== key.id || transaction.now >= challenge.expiresAt) {
    throw new AppError(
      'proof_invalid',
      'challenge is unknown, spent or expired'
    );
  }
  transaction.delete(challengeRef);
  return { uid: key.uid, message: buildChallengeMessage(proof.challenge) };
}

/** A device holds one enrollment, which ends when someone else signs in there. */
async function removeOtherUsersKey(
  transaction: BufferedTransaction,
  uid: string,
  keyId: string
): Promise<void> {
  const key = await readValidKey(transaction, keyId);
  if (key && key.uid !== uid) {
    await removeKeys(
      transaction,
      key.uid,
      (deviceId) => deviceId === key.device.id
    );
  }
}

async function createSession(
  context: ServerContext,
  transaction: BufferedTransaction,
  { orgId, proof, device, enrolledKeyId }: SessionInput,
  enrollmentTicket: string | null
): Promise<Session> {
  const { users, organizations, sessions } = transaction.collections;
  const { uid, message } = await readProofClaim(context, transaction, proof);
  await transaction.preload([users.doc(uid), organizations.doc(orgId)]);
  const user = await transaction.read(users.doc(uid));
  const organization = await transaction.read(organizations.doc(orgId));
  if (!organization || (user && user.orgId !== orgId)) {
    throw new AppError('proof_invalid', 'proof is not from a user of orgId');
  }
  const subject = { uid, user, organization, deviceId: device.id };
  const evidence = await spendProof(
    context,
    transaction,
    subject,
    proof,
    message
  );

  if (evidence.kind === 'token') {
    await renewKey(transaction, uid, device.id);
  }
  if (enrolledKeyId) {
    await removeOtherUsersKey(transaction, uid, enrolledKeyId);
  }
  const endsAt = transaction.now + SESSION_DURATION_MS;
  const session: Session = {
    id: generateId(),
    uid,
    orgId,
    device,
    credential: evidence.kind === 'token' ? evidence.credential : null,
    isLive: true,
    enrollmentTicketHash: enrollmentTicket && hashValues(enrollmentTicket),
    startedAt: transaction.now,
    endsAt,
    deleteAt: new Date(endsAt),
  };
  transaction.set(sessions.doc(session.id), session);
  return session;
}

/** Needs no entitlement: without one, the session reads only its own User record. */
export const openSession = definePublicOperation(
  'openSession',
  async (context, input) => {
    const enrollmentTicket = input.proof.kind === 'token' ? generateId() : null;
    const {
      id: sessionId,
      uid,
      startedAt,
      endsAt,
    } = await runTransaction(context, (transaction) =>
      createSession(context, transaction, input, enrollmentTicket)
    );
    const [customToken] = await Promise.all([
      context.auth.createCustomToken(uid, { sessionId, sessionEndsAt: endsAt }),
      syncClaims(context, uid),
    ]);
    return { customToken, uid, sessionId, startedAt, endsAt, enrollmentTicket };
  }
);
