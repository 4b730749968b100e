import { initializeApp } from 'firebase-admin/app';
import {
  createServerContext,
  type ServerContext,
} from '../../functions/src/core/context';
import { DEMO_PROJECT_ID } from '../environment';

export function getEmulatorContext(): ServerContext {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error(
      'FIRESTORE_EMULATOR_HOST is not set; run this through an npm script.'
    );
  }
  return createServerContext(initializeApp({ projectId: DEMO_PROJECT_ID }));
}
