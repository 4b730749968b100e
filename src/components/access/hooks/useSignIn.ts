import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  orgIdSchema,
  userIdSchema,
  type ErrorCode,
  type SsoSettings,
} from '../../../../domain';
import { useAsyncTask, type AsyncTask } from '../../../hooks/useAsyncTask';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';
import { getBiometricDenial } from '../../../services/access/BiometricService';
import type { Credential } from '../../../services/access/credentials';
import type { BiometricKind } from '../../../services/device';
import { useProfileStore } from '../../../stores/profileStore';
import { useSessionStore } from '../../../stores/sessionStore';
import { useSignInOptions } from './useSignInOptions';

const signInSchema = z.object({
  orgId: orgIdSchema,
  userId: userIdSchema,
  password: z.string().min(1, 'required'),
});

interface SignIn {
  control: Control<z.infer<typeof signInSchema>>;
  login: { orgId: string; userId: string };
  task: AsyncTask;
  error: ErrorCode | null;
  /** Null unless the typed IDs can sign in with biometrics now. */
  biometricKind: BiometricKind | null;
  /** Why an enrolled user has to use another method. */
  biometricDenial: ErrorCode | null;
  sso: SsoSettings | null;
  submitPassword(): void;
  signInWith(credential: Credential): Promise<void>;
}

export function useSignIn(): SignIn {
  const { session } = useServices();
  const lastLogin = useProfileStore((profile) => profile.lastLogin);
  const enrollment = useProfileStore((profile) => profile.enrollment);
  const deviceKind = useSessionStore((state) => state.biometricKind);
  const { control, handleSubmit } = useSchemaForm(signInSchema, {
    orgId: '',
    userId: '',
    ...lastLogin,
    password: '',
  });
  const [orgIdText, userIdText] = useWatch({
    control,
    name: ['orgId', 'userId'],
  });
  const task = useAsyncTask();
  // A refusal can mean that the market flag or the key has changed.
  const options = useSignInOptions(orgIdText, task.error);

  const login = {
    orgId: orgIdSchema.safeParse(orgIdText).data ?? '',
    userId: userIdSchema.safeParse(userIdText).data ?? '',
  };
  const isEnrolled =
    enrollment?.orgId === login.orgId && enrollment.userId === login.userId;
  const biometricDenial =
    options && isEnrolled
      ? getBiometricDenial({ enrollment, ...options }, deviceKind)
      : null;

  return {
    control,
    login,
    task,
    error: task.error ?? (options === null ? 'unreachable' : null),
    biometricKind:
      options && isEnrolled && !biometricDenial ? deviceKind : null,
    biometricDenial,
    sso: options?.sso ?? null,
    submitPassword: handleSubmit(({ password, ...ids }) =>
      task.runTask(() => session.signIn(ids, { kind: 'password', password }))
    ),
    signInWith: (credential) => session.signIn(login, credential),
  };
}
