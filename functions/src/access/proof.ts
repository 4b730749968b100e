import type { DecodedIdToken } from 'firebase-admin/auth';
import { createPublicKey, verify } from 'node:crypto';
import {
  AppError,
  DAY_MS,
  MINUTE_MS,
  PASSWORD_PROVIDER,
  type Organization,
  type Proof,
  type SignatureProof,
  type Timestamp,
  type User,
} from '../../../domain';
import type { ServerContext } from '../core/context';
import type { Credential, Evidence } from '../core/records';
import type { BufferedTransaction } from '../core/transaction';
import { getPasswordCredential, hasAuthErrorCode } from './authAccounts';
import { isKeyValid, requireBiometricMarket } from './deviceKeys';

export const PROOF_LIFETIME_MS = 2 * MINUTE_MS;

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Whom a proof must identify. */
export interface ProofSubject {
  uid: string;
  user: User | null;
  organization: Organization;
  deviceId: string;
}

export interface SignIn {
  uid: string;
  credential: Credential;
  authTime: Timestamp;
}

export async function decodeIdToken(
  { auth }: ServerContext,
  idToken: string
): Promise<DecodedIdToken> {
  try {
    // Otherwise a sign-in with the old password would outlive a password change.
    const checkRevoked = true;
    return await auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    throw hasAuthErrorCode(error, ...INVALID_TOKEN_CODES)
      ? new AppError('proof_invalid', 'idToken failed verification')
      : error;
  }
}

/** Accepts a sign-in once, within `PROOF_LIFETIME_MS` of its `auth_time`. */
export async function spendIdToken(
  context: ServerContext,
  transaction: BufferedTransaction,
  idToken: string
): Promise<SignIn> {
  const {
    uid,
    auth_time: authSeconds,
    firebase,
  } = await decodeIdToken(context, idToken);
  const authTime = authSeconds * 1000;
  const signInProvider = firebase.sign_in_provider;
  if (signInProvider === 'custom') {
    throw new AppError('proof_invalid', "idToken is a session's own token");
  }
  if (!(Math.abs(transaction.now - authTime) <= PROOF_LIFETIME_MS)) {
    throw new AppError('proof_invalid', 'idToken is not from a recent sign-in');
  }
  const spentRef = transaction.collections.spentProofs.doc(
    `${uid}:${authSeconds}`
  );
  if (await transaction.read(spentRef)) {
    throw new AppError('proof_spent');
  }
  transaction.set(spentRef, { deleteAt: new Date(authTime + DAY_MS) });

  const credential =
    signInProvider === PASSWORD_PROVIDER
      ? getPasswordCredential(await context.auth.getUser(uid))
      : {
          signInProvider,
          credentialId: String(firebase.identities[signInProvider] ?? ''),
        };
  return { uid, credential, authTime };
}

export function isOrganizationProvider(
  { ssoEnabled, sso }: Organization,
  signInProvider: string
): boolean {
  return ssoEnabled && sso?.providerId === signInProvider;
}

/**
 * Firebase lets the holder of any ID token replace the account's password or
 * link another identity, so only the credential that the server registered counts.
 */
function isRegisteredCredential(
  { user, organization }: ProofSubject,
  credential: Credential
): boolean {
  const { signInProvider, credentialId } = credential;
  if (
    signInProvider !== PASSWORD_PROVIDER &&
    !isOrganizationProvider(organization, signInProvider)
  ) {
    return false;
  }
  return (
    !user ||
    (user.signInProvider === signInProvider &&
      user.credentialId === credentialId)
  );
}

function isSignatureValid(
  publicKey: string,
  message: string,
  signature: string
): boolean {
  const key = createPublicKey({
    format: 'jwk',
    key: {
      kty: 'OKP',
      crv: 'Ed25519',
      x: Buffer.from(publicKey, 'hex').toString('base64url'),
    },
  });
  return verify(null, Buffer.from(message), key, Buffer.from(signature, 'hex'));
}

async function verifySignature(
  transaction: BufferedTransaction,
  { user, organization, deviceId }: ProofSubject,
  { keyId, signature }: SignatureProof,
  message: string
): Promise<Evidence> {
  await requireBiometricMarket(transaction, organization);
  const key = await transaction.read(
    transaction.collections.deviceKeys.doc(keyId)
  );
  if (
    !key ||
    !isKeyValid(key, user, transaction.now) ||
    key.device.id !== deviceId
  ) {
    throw new AppError('biometric_key_invalid');
  }
  if (!isSignatureValid(key.publicKey, message, signature)) {
    throw new AppError('proof_invalid', 'signature does not match the request');
  }
  return { kind: 'signature', publicKey: key.publicKey, message, signature };
}

/** Checks that `proof` comes from `subject`. `message` is what a signature must cover. */
export async function spendProof(
  context: ServerContext,
  transaction: BufferedTransaction,
  subject: ProofSubject,
  proof: Proof,
  message: string
): Promise<Evidence> {
  if (proof.kind === 'signature') {
    return verifySignature(transaction, subject, proof, message);
  }
  const { uid, credential, authTime } = await spendIdToken(
    context,
    transaction,
    proof.idToken
  );
  if (uid !== subject.uid || !isRegisteredCredential(subject, credential)) {
    throw new AppError(
      'proof_invalid',
      "idToken is not from the user's registered credential"
    );
  }
  return { kind: 'token', credential, authTime };
}
