import type { NativeConfig } from 'react-native-config';
import { z } from 'zod/v3';

export interface Settings {
  firebaseOptions: { apiKey: string; appId: string; projectId: string };
  functionsRegion: string;
  ssoRedirectUri: string;
}

const requiredString = z.string().trim().min(1);

const configSchema = z.object({
  FIREBASE_API_KEY: requiredString,
  FIREBASE_APP_ID: requiredString,
  FIREBASE_PROJECT_ID: requiredString,
  FIREBASE_FUNCTIONS_REGION: requiredString,
  SSO_REDIRECT_URI: requiredString,
});

/** Throws an error that names each setting that is missing or blank in `config`. */
export function parseSettings(config: NativeConfig): Settings {
  const { data, error } = configSchema.safeParse(config);
  if (error) {
    const missingNames = error.issues.flatMap((issue) => issue.path);
    throw new Error(
      `Missing settings: ${missingNames.join(', ')}. Set them in .env (see .env.example) and rebuild the app.`
    );
  }
  return {
    firebaseOptions: {
      apiKey: data.FIREBASE_API_KEY,
      appId: data.FIREBASE_APP_ID,
      projectId: data.FIREBASE_PROJECT_ID,
    },
    functionsRegion: data.FIREBASE_FUNCTIONS_REGION,
    ssoRedirectUri: data.SSO_REDIRECT_URI,
  };
}
