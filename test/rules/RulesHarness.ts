import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import * as adminApp from 'firebase-admin/app';
import * as adminFirestore from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { HOST, PORTS } from '../../dev/environment';
import { PEOPLE } from './people';

export const RULES_PATH = 'firestore.rules';

const SEND_BY_OPERATION = {
  get: (ref) => getDoc(ref),
  list: (ref, { filter: [field, value] }) =>
    getDocs(query(ref.parent, where(field, '==', value))),
  listUnfiltered: (ref) => getDocs(ref.parent),
  create: (ref, { data }) => setDoc(ref, data),
  update: (ref, { changes }) => updateDoc(ref, changes),
  delete: (ref) => deleteDoc(ref),
};

// The SDK logs each denial.
setLogLevel('silent');

/** The Lite SDK sends each request once and has no cache that could answer it. */
function connectAs(projectId, { uid, claims }) {
  const db = getFirestore(initializeApp({ projectId }, `${projectId}-${uid}`));
  connectFirestoreEmulator(
    db,
    HOST,
    PORTS.firestore,
    claims ? { mockUserToken: { sub: uid, ...claims } } : {}
  );
  return db;
}

/** Runs cases against a set of rules, in an emulator project of its own. */
export class RulesHarness {
  projectId = `demo-${randomUUID()}`;
  adminApp = adminApp.initializeApp(
    { projectId: this.projectId },
    this.projectId
  );
  adminDb = adminFirestore.getFirestore(this.adminApp);
  clientsByUid = new Map(
    PEOPLE.map((person) => [person.uid, connectAs(this.projectId, person)])
  );

  async loadRules(rules) {
    const environment = await initializeTestEnvironment({
      projectId: this.projectId,
      firestore: { rules, host: HOST, port: PORTS.firestore },
    });
    await environment.cleanup();
  }

  /** Returns the sorted uids of the people whom the rules allow. */
  async listAllowedUids(testCase) {
    await this.seedDocuments(testCase);
    const verdicts = await Promise.all(
      testCase.people.map((person) => this.isAllowed(testCase, person))
    );
    return testCase.people
      .filter((_, index) => verdicts[index])
      .map(({ uid }) => uid)
      .sort();
  }

  async close() {
    await Promise.all(
      [...this.clientsByUid.values()].map(({ app }) => deleteApp(app))
    );
    await this.adminDb.terminate();
    await adminApp.deleteApp(this.adminApp);
  }

  private async seedDocuments({ operation, people, buildTarget }) {
    const documentsByPath = new Map();
    for (const { uid, user, session } of people) {
      documentsByPath.set(`users/${uid}`, user).set(`sessions/${uid}`, session);
    }
    for (const person of people) {
      const { path, data, isAbsent } = buildTarget(person);
      documentsByPath.set(
        path,
        isAbsent || operation === 'create' ? null : data
      );
    }
    const batch = this.adminDb.batch();
    for (const [path, data] of documentsByPath) {
      if (data) {
        batch.set(this.adminDb.doc(path), data);
      } else {
        batch.delete(this.adminDb.doc(path));
      }
    }
    await batch.commit();
  }

  private async isAllowed({ operation, buildTarget }, person) {
    const target = buildTarget(person);
    try {
      await SEND_BY_OPERATION[operation](
        doc(this.clientsByUid.get(person.uid), target.path),
        target
      );
      return true;
    } catch (error) {
      if (error.code === 'permission-denied') {
        return false;
      }
      throw error;
    }
  }
}
