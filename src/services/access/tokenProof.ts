import { getErrorCode, type TokenProof } from '../../../domain';
import type { Login } from '../../stores/profileStore';
import { sleep } from '../async';
import type { AuthService } from '../firebase/AuthService';
import type { TokenCredential } from './credentials';

const AUTH_TIME_RESOLUTION_MS = 1000;

/**
 * Passes a fresh proof to `send`. The server spends proofs by the second of
 * their sign-in, so after a collision this signs in again, unseen.
 */
export async function sendWithTokenProof<Result>(
  auth: AuthService,
  login: Login,
  credential: TokenCredential,
  send: (proof: TokenProof) => Promise<Result>
): Promise<Result> {
  async function sendOnce(): Promise<Result> {
    return send({
      kind: 'token',
      idToken: await auth.createIdToken(login, credential),
    });
  }

  try {
    return await sendOnce();
  } catch (error) {
    if (getErrorCode(error) !== 'proof_spent') {
      throw error;
    }
    await sleep(AUTH_TIME_RESOLUTION_MS);
    return sendOnce();
  }
}
