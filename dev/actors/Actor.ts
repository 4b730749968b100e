import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  AppError,
  buildIntentMessage,
  getAccountEmail,
  getErrorCode,
  toDecisionItem,
  type Decision,
  type DecisionResult,
  type OpenedSession,
  type OperationInput,
  type OperationName,
  type OperationOutput,
  type Payment,
  type PaymentFields,
  type SignatureProof,
  type TokenProof,
} from '../../domain';
import { requestIdToken } from './authApi';
import type { ActorSession, Transport } from './transports';

export interface Login {
  orgId: string;
  userId: string;
  password: string;
}

type RequestFields<Name extends OperationName> = Omit<
  OperationInput<Name>,
  'requestId' | 'proof'
>;

/** One person on one device, without the screens. Sample data and tests act through it. */
export class Actor {
  readonly login: Login;
  readonly transport: Transport;
  readonly device = {
    id: randomUUID(),
    name: 'Scripted device',
    platform: 'ios',
  } as const;
  uid = '';
  session: ActorSession | null = null;
  keyId: string | null = null;
  private readonly keyPair = generateKeyPairSync('ed25519');

  constructor(login: Login, transport: Transport) {
    this.login = login;
    this.transport = transport;
  }

  /** Sends `data` exactly as given. */
  callOperation<Name extends OperationName>(
    name: Name,
    data: unknown
  ): Promise<OperationOutput<Name>> {
    return this.transport(name, data, this.session);
  }

  /** Adds a new `requestId`. */
  sendRequest<Name extends OperationName>(
    name: Name,
    fields: RequestFields<Name>
  ): Promise<OperationOutput<Name>> {
    return this.callOperation(name, { requestId: randomUUID(), ...fields });
  }

  /** Adds a new `requestId` and a proof: a signature when enrolled, else the password. */
  sendWithProof<Name extends OperationName>(
    name: Name,
    fields: RequestFields<Name>
  ): Promise<OperationOutput<Name>> {
    const input = { requestId: randomUUID(), ...fields };
    return this.keyId
      ? this.callOperation(name, {
          ...input,
          proof: this.signIntent(name, input),
        })
      : this.callWithPassword(name, input);
  }

  async createPasswordProof(): Promise<TokenProof> {
    const { orgId, userId, password } = this.login;
    const idToken = await requestIdToken('signInWithPassword', {
      email: getAccountEmail(orgId, userId),
      password,
    });
    return { kind: 'token', idToken };
  }

  /** Two sign-ins in one second share an `auth_time`, so the second is repeated. */
  async callWithPassword<Name extends OperationName>(
    name: Name,
    input: object
  ): Promise<OperationOutput<Name>> {
    try {
      return await this.callOperation(name, {
        ...input,
        proof: await this.createPasswordProof(),
      });
    } catch (error) {
      if (getErrorCode(error) !== 'proof_spent') {
        throw error;
      }
      await waitForNextSecond();
      return this.callOperation(name, {
        ...input,
        proof: await this.createPasswordProof(),
      });
    }
  }

  signMessage(message: string): SignatureProof {
    const signature = sign(
      null,
      Buffer.from(message),
      this.keyPair.privateKey
    ).toString('hex');
    return { kind: 'signature', keyId: this.keyId ?? '', signature };
  }

  signIntent(name: OperationName, input: object): SignatureProof {
    return this.signMessage(
      buildIntentMessage(this.session?.sessionId ?? '', name, input)
    );
  }

  getPublicKey(): string {
    const { x = '' } = this.keyPair.publicKey.export({ format: 'jwk' });
    return Buffer.from(x, 'base64url').toString('hex');
  }

  async adoptSession(opened: OpenedSession): Promise<void> {
    const idToken = await requestIdToken('signInWithCustomToken', {
      token: opened.customToken,
    });
    this.uid = opened.uid;
    this.session = { ...opened, orgId: this.login.orgId, idToken };
  }

  async signIn(): Promise<void> {
    this.session = null;
    await this.adoptSession(
      await this.callWithPassword('openSession', {
        orgId: this.login.orgId,
        device: this.device,
      })
    );
  }

  async enrollDevice(): Promise<void> {
    const { keyId } = await this.callOperation('enrollDevice', {
      publicKey: this.getPublicKey(),
      enrollmentTicket: this.session?.enrollmentTicket,
    });
    this.keyId = keyId;
  }

  async saveDraft(fields: PaymentFields): Promise<Payment> {
    return (
      await this.sendRequest('savePayment', {
        draft: null,
        fields,
        submit: false,
      })
    ).payment;
  }

  async submitPayment(fields: PaymentFields): Promise<Payment> {
    return (
      await this.sendRequest('savePayment', {
        draft: null,
        fields,
        submit: true,
      })
    ).payment;
  }

  /** Types the amount of each payment that is stored as flagged. */
  async decidePayments(
    action: Decision,
    payments: Payment[],
    reason = 'Wrong amount'
  ): Promise<DecisionResult[]> {
    const items = payments.map((payment) =>
      toDecisionItem(payment, payment.riskFlag ? payment.amount : null)
    );
    const { results } =
      action === 'reject'
        ? await this.sendRequest('decidePayments', { action, items, reason })
        : await this.sendWithProof('decidePayments', { action, items });
    return results;
  }

  /** Returns the payment's next version, and rejects with `AppError` if it is refused. */
  async decidePayment(
    action: Decision,
    payment: Payment,
    reason?: string
  ): Promise<Payment> {
    const [result] = await this.decidePayments(action, [payment], reason);
    if (!result?.ok) {
      throw new AppError(result?.error ?? 'unexpected');
    }
    return result.payment;
  }
}

export function waitForNextSecond(): Promise<void> {
  return sleep(1010 - (Date.now() % 1000));
}
