import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createNativeDevice } from '../../src/native';
import { createServices } from '../../src/services/createServices';
import { createFirebaseClients } from '../../src/services/firebase/clients';
import { createKeychainPersistence } from '../../src/services/firebase/keychainPersistence';
import { connectEmulators } from '../connectEmulators';
import {
  DEMO_FIREBASE_OPTIONS,
  DEMO_FUNCTIONS_REGION,
  DEV_SSO_REDIRECT_URI,
} from '../environment';
import { createLocalPushChannel } from '../localPushChannel';

const device = createNativeDevice({
  ssoRedirectUri: DEV_SSO_REDIRECT_URI,
  pushChannel: null,
});
const clients = createFirebaseClients({
  options: DEMO_FIREBASE_OPTIONS,
  functionsRegion: DEMO_FUNCTIONS_REGION,
  persistence: createKeychainPersistence(device.secureStorage),
});
connectEmulators(clients);

// The local channel reads Firestore, so it is created after the clients.
const pushChannel = createLocalPushChannel(clients, device.alerts);
const services = createServices({ ...device, pushChannel }, clients);

function Root(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
