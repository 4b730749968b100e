import { DEMO_FIREBASE_OPTIONS, HOST, PORTS } from '../environment';

const ACCOUNTS_URL = `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts`;

/** Calls the Auth emulator as the client SDK does, and returns the ID token. */
export async function requestIdToken(
  method: string,
  body: object
): Promise<string> {
  const response = await fetch(
    `${ACCOUNTS_URL}:${method}?key=${DEMO_FIREBASE_OPTIONS.apiKey}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...body, returnSecureToken: true }),
    }
  );
  const result = await response.json();
  if (!response.ok) {
    throw new Error(`${method} failed: ${result.error.message}`);
  }
  return result.idToken;
}
