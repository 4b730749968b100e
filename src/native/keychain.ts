import {
  getAllGenericPasswordServices,
  resetGenericPassword,
  setGenericPassword,
  type SetOptions,
} from 'react-native-keychain';

export const BIOMETRIC_SERVICE = 'countersign.biometric';

// Items are identified by service, but Android rejects an empty username.
const USERNAME = 'countersign';

export async function writeKeychainItem(
  value: string,
  options: SetOptions
): Promise<void> {
  const result = await setGenericPassword(USERNAME, value, options);
  if (!result) {
    throw new Error(`Keychain write failed: service=${options.service}`);
  }
}

export async function clearKeychain(): Promise<void> {
  // skipUIAuth prevents a prompt on iOS by omitting the biometric item from the list.
  const services = await getAllGenericPasswordServices({ skipUIAuth: true });
  for (const service of [...services, BIOMETRIC_SERVICE]) {
    await resetGenericPassword({ service });
  }
}
