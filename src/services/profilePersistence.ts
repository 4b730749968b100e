import {
  profileSchema,
  useProfileStore,
  type Profile,
} from '../stores/profileStore';
import { ignoreError } from './async';
import type { KeyValueStore } from './device';

const PROFILE_KEY = 'profile';

async function readProfile(storage: KeyValueStore): Promise<Profile> {
  try {
    return profileSchema.parse(
      JSON.parse((await storage.getItem(PROFILE_KEY)) ?? '{}')
    );
  } catch {
    // A damaged profile costs one sign-in and one enrollment.
    return profileSchema.parse({});
  }
}

/** Loads the profile store, and saves each later change to it. */
export async function restoreProfile(storage: KeyValueStore): Promise<void> {
  useProfileStore.setState(await readProfile(storage));
  // Chained, so that an older profile never overwrites a newer one.
  let lastWrite = Promise.resolve();
  useProfileStore.subscribe((profile) => {
    lastWrite = lastWrite
      .then(() => storage.setItem(PROFILE_KEY, JSON.stringify(profile)))
      .catch(ignoreError);
  });
}
