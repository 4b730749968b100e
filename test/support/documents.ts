import { DEMO_PROJECT_ID, HOST, PORTS } from '../../dev/environment';

const DOCUMENTS_URL = `http://${HOST}:${PORTS.firestore}/v1/projects/${DEMO_PROJECT_ID}/databases/(default)/documents`;

export async function readDocuments(query) {
  const { docs } = await query.get();
  return docs.map((snapshot) => snapshot.data());
}

/** Reads `path` through the security rules with the actor's ID token. Returns the HTTP status. */
export async function getClientReadStatus(actor, path) {
  const response = await fetch(`${DOCUMENTS_URL}/${path}`, {
    headers: { Authorization: `Bearer ${actor.session.idToken}` },
  });
  await response.body.cancel();
  return response.status;
}
