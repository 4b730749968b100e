import type { FirebaseOptions } from 'firebase/app';
import firebaseConfig from '../firebase.json';

export const HOST = '127.0.0.1';

export const PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  preview: 5173,
  identityProvider: 5174,
};

/** The `demo-` prefix stops the emulators from reaching a real project. */
export const DEMO_PROJECT_ID = 'demo-countersign';
export const DEMO_FUNCTIONS_REGION = 'europe-west1';
export const DEMO_FIREBASE_OPTIONS: FirebaseOptions = {
  projectId: DEMO_PROJECT_ID,
  apiKey: 'demo-api-key',
};

export const PREVIEW_URL = `http://${HOST}:${PORTS.preview}/`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${DEMO_PROJECT_ID}/${DEMO_FUNCTIONS_REGION}`;
export const DEV_SSO_REDIRECT_URI = `${PREVIEW_URL}sso-callback.html`;

const SSO_ISSUER = `http://${HOST}:${PORTS.identityProvider}`;

export const DEV_SSO_SETTINGS = {
  providerId: 'oidc.dev',
  issuer: SSO_ISSUER,
  clientId: 'countersign',
  authorizationEndpoint: `${SSO_ISSUER}/auth`,
  tokenEndpoint: `${SSO_ISSUER}/token`,
};
