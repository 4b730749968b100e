import { applicationDefault, initializeApp } from 'firebase-admin/app';
import {
  createServerContext,
  type ServerContext,
} from '../functions/src/core/context';
import { describeTarget, resolveTarget } from './target';

/** Commands call it after their input is validated, and only if they need the server. */
export type ContextProvider = () => Promise<ServerContext>;

export async function connectToProject(
  projectId: string | undefined
): Promise<ServerContext> {
  const target = resolveTarget(projectId, process.env);
  console.error(describeTarget(target));
  if (target.emulatorHosts) {
    // The emulators need no credentials, so the Admin SDK must not search for any.
    process.env.METADATA_SERVER_DETECTION = 'none';
  } else {
    // Reports missing or expired credentials before the first database call.
    await applicationDefault().getAccessToken();
  }
  return createServerContext(initializeApp({ projectId: target.projectId }));
}
