import stringify from 'safe-stable-stringify';
import { z } from 'zod/v3';
import { documentIdSchema } from '../input/fieldSchemas';

export const idTokenSchema = z.string().min(1).max(16_384);

/** An ID token from a sign-in made for this request alone. */
export const tokenProofSchema = z.strictObject({
  kind: z.literal('token'),
  idToken: idTokenSchema,
});

/** An Ed25519 signature, in hex, by an enrolled device key. */
export const signatureProofSchema = z.strictObject({
  kind: z.literal('signature'),
  keyId: documentIdSchema,
  signature: z.string().regex(/^[0-9a-f]{128}$/),
});

export const proofSchema = z.discriminatedUnion('kind', [
  tokenProofSchema,
  signatureProofSchema,
]);

export type TokenProof = z.infer<typeof tokenProofSchema>;
export type SignatureProof = z.infer<typeof signatureProofSchema>;
export type Proof = z.infer<typeof proofSchema>;

/** The Functions SDK sends `undefined` as null, so both must serialize alike. */
function omitNull(_key: string, value: unknown): unknown {
  return value ?? undefined;
}

/** Serializes a callable's input, without its proof, with sorted keys. */
export function serializeRequest(operation: string, input: object): string {
  return String(
    stringify({ operation, input: { ...input, proof: undefined } }, omitNull)
  );
}

/** The message that a device key signs to step up. */
export function buildIntentMessage(
  sessionId: string,
  operation: string,
  input: object
): string {
  return `countersign-intent\n${sessionId}\n${serializeRequest(operation, input)}`;
}

/** The message that a device key signs to open a session. */
export function buildChallengeMessage(challenge: string): string {
  return `countersign-sign-in\n${challenge}`;
}
