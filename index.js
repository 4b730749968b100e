import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeDevice, parseSettings } from './src/native';
import { createServices } from './src/services/createServices';
import { createFirebaseClients } from './src/services/firebase/clients';
import { createKeychainPersistence } from './src/services/firebase/keychainPersistence';

const settings = parseSettings(Config);
const device = createNativeDevice({
  ssoRedirectUri: settings.ssoRedirectUri,
  pushChannel: null,
});
const clients = createFirebaseClients({
  options: settings.firebaseOptions,
  functionsRegion: settings.functionsRegion,
  persistence: createKeychainPersistence(device.secureStorage),
});
const services = createServices(device, clients);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
