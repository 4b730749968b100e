import './preview.css';
import { browserSessionPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import { createFirebaseClients } from '../../src/services/firebase/clients';
import { connectEmulators } from '../connectEmulators';
import { DEMO_FIREBASE_OPTIONS, DEMO_FUNCTIONS_REGION } from '../environment';
import { createLocalPushChannel } from '../localPushChannel';
import { browserDevice } from './standIns/browserDevice';
import { standInControls } from './standIns/controls';

// Session storage is per tab, so each tab is its own device.
const clients = createFirebaseClients({
  options: DEMO_FIREBASE_OPTIONS,
  functionsRegion: DEMO_FUNCTIONS_REGION,
  persistence: browserSessionPersistence,
});
connectEmulators(clients);

const pushChannel = createLocalPushChannel(clients, browserDevice.alerts);
const services = createServices({ ...browserDevice, pushChannel }, clients);

Object.assign(window, { standIn: standInControls });
createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={services} />
);
