import { z } from 'zod/v3';
import { create } from 'zustand';
import { LOCALES } from '../../domain';

const loginSchema = z.object({ orgId: z.string(), userId: z.string() });

const storedSessionSchema = z.object({
  id: z.string(),
  uid: z.string(),
  orgId: z.string(),
  /** On the server's clock. */
  endsAt: z.number(),
  /** Server time minus device time. */
  clockOffsetMs: z.number(),
});

/** What the device remembers across restarts. It holds no secret and no payment data. */
export const profileSchema = z.object({
  formatVersion: z.literal(1).default(1),
  lastLogin: loginSchema.nullable().default(null),
  locale: z.enum(LOCALES).nullable().default(null),
  /** True from a choice on Sign-in until it is saved to the User record. */
  isLocaleUnsaved: z.boolean().default(false),
  session: storedSessionSchema.nullable().default(null),
  /** On the device's clock. */
  lastActivityAt: z.number().default(0),
  passwordFailureCount: z.number().default(0),
  /** The market flag as the server last reported it. */
  biometricsAllowed: z.boolean().default(false),
  enrollment: loginSchema
    .extend({ uid: z.string(), keyId: z.string(), failureCount: z.number() })
    .nullable()
    .default(null),
  declinedEnrollmentUids: z.array(z.string()).default([]),
  /** A request that was sent and not yet answered. */
  unresolvedRequest: z
    .object({ uid: z.string(), requestId: z.string() })
    .nullable()
    .default(null),
});

export type Login = z.infer<typeof loginSchema>;
export type StoredSession = z.infer<typeof storedSessionSchema>;
export type Profile = z.infer<typeof profileSchema>;

export const useProfileStore = create<Profile>(() => profileSchema.parse({}));
