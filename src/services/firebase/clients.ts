import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  initializeAuth,
  inMemoryPersistence,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClients {
  /** Holds the session. Firestore and the callables send its token. */
  auth: Auth;
  /** Signs in to make proofs. Reauthenticating `auth` would drop the session's claims. */
  proofAuth: Auth;
  firestore: Firestore;
  functions: Functions;
}

interface FirebaseSettings {
  options: FirebaseOptions;
  functionsRegion: string;
  persistence: Persistence;
}

export function createFirebaseClients({
  options,
  functionsRegion,
  persistence,
}: FirebaseSettings): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    proofAuth: initializeAuth(initializeApp(options, 'proof'), {
      persistence: inMemoryPersistence,
    }),
    // React Native's networking does not stream responses.
    firestore: initializeFirestore(app, { experimentalForceLongPolling: true }),
    functions: getFunctions(app, functionsRegion),
  };
}
