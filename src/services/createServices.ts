import { AccountService } from './access/AccountService';
import { BiometricService } from './access/BiometricService';
import { EnrollmentService } from './access/EnrollmentService';
import { EntitlementMonitor } from './access/EntitlementMonitor';
import { LockService } from './access/LockService';
import { SessionService } from './access/SessionService';
import { SsoService } from './access/SsoService';
import { StepUpService } from './access/StepUpService';
import { AlertService } from './AlertService';
import { CacheService } from './data/CacheService';
import { SyncService } from './data/SyncService';
import type { Device } from './device';
import { ApiService } from './firebase/ApiService';
import { AuthService } from './firebase/AuthService';
import type { FirebaseClients } from './firebase/clients';
import { DatabaseService } from './firebase/DatabaseService';
import { RequestService } from './RequestService';

export interface Services {
  device: Device;
  api: ApiService;
  database: DatabaseService;
  sync: SyncService;
  cache: CacheService;
  biometrics: BiometricService;
  session: SessionService;
  account: AccountService;
  enrollment: EnrollmentService;
  lock: LockService;
  sso: SsoService;
  requests: RequestService;
  alerts: AlertService;
}

export function createServices(
  device: Device,
  clients: FirebaseClients
): Services {
  const api = new ApiService(clients.functions);
  const auth = new AuthService(clients);
  const database = new DatabaseService(clients.firestore);
  const sync = new SyncService(database);
  const cache = new CacheService(device);
  const biometrics = new BiometricService(device, api);
  const entitlement = new EntitlementMonitor(api, auth, database, sync, cache);
  const session = new SessionService(
    device,
    api,
    auth,
    biometrics,
    entitlement
  );
  const stepUp = new StepUpService(api, auth, biometrics, session);
  return {
    device,
    api,
    database,
    sync,
    cache,
    biometrics,
    session,
    account: new AccountService(api, auth, session, stepUp),
    enrollment: new EnrollmentService(api, biometrics, stepUp),
    lock: new LockService(device, biometrics, stepUp),
    sso: new SsoService(device),
    requests: new RequestService(device, api, stepUp),
    alerts: new AlertService(device, database),
  };
}
