import { AppError } from '../domain';

export interface Target {
  projectId: string;
  /** Null for a real Firebase project. */
  emulatorHosts: { auth: string; firestore: string } | null;
}

export function resolveTarget(
  projectId: string | undefined,
  environment: NodeJS.ProcessEnv
): Target {
  const {
    FIREBASE_AUTH_EMULATOR_HOST: auth,
    FIRESTORE_EMULATOR_HOST: firestore,
  } = environment;
  if (!projectId) {
    throw new AppError(
      'invalid_input',
      'No Firebase project is selected; pass --project or set GCLOUD_PROJECT'
    );
  }
  if (auth && firestore) {
    return { projectId, emulatorHosts: { auth, firestore } };
  }
  // With only one set, a command would write to an emulator and to production.
  if (auth || firestore || projectId.startsWith('demo-')) {
    throw new AppError(
      'invalid_input',
      'To use the emulators, set both FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST'
    );
  }
  return { projectId, emulatorHosts: null };
}

export function describeTarget({ projectId, emulatorHosts }: Target): string {
  return emulatorHosts
    ? `Target: emulators of project ${projectId} (Firestore ${emulatorHosts.firestore}, Auth ${emulatorHosts.auth})`
    : `Target: LIVE Firebase project ${projectId}`;
}
