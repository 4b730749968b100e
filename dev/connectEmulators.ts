import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '../src/services/firebase/clients';
import { HOST, PORTS } from './environment';

export function connectEmulators({
  auth,
  proofAuth,
  firestore,
  functions,
}: FirebaseClients): void {
  for (const instance of [auth, proofAuth]) {
    connectAuthEmulator(instance, `http://${HOST}:${PORTS.auth}`, {
      disableWarnings: true,
    });
  }
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
  connectFunctionsEmulator(functions, HOST, PORTS.functions);
}
