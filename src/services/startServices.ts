import { selectIsOffline, useConnectionStore } from '../stores/connectionStore';
import { useProfileStore } from '../stores/profileStore';
import { ignoreError } from './async';
import type { Services } from './createServices';
import type { LifecycleState } from './device';
import { startLanguageSync } from './languageSync';
import { restoreProfile } from './profilePersistence';

const TIMEOUT_CHECK_INTERVAL_MS = 1000;
/** After a longer freeze, the data is not live until it has been read again. */
const MAX_HEARTBEAT_GAP_MS = 90_000;

// Android can mount the app again in the same process.
const startedServices = new WeakSet<Services>();

function checkTimeouts({ lock, session, sync, cache, device }: Services): void {
  lock.lockIfIdle();
  session.signOutIfExpired();
  if (device.clock.getTime() - cache.lastHeartbeatAt > MAX_HEARTBEAT_GAP_MS) {
    void sync.refreshData();
  }
  cache.recordHeartbeat();
}

/** The market flag and the device's biometrics can both change while the app is away. */
async function refreshBiometrics({ biometrics }: Services): Promise<void> {
  const { session } = useProfileStore.getState();
  if (session) {
    biometrics.fetchSignInOptions(session.orgId).catch(ignoreError);
  }
  await biometrics.detectKind();
}

/** Ignores `inactive`, which a Face ID prompt also causes. */
function handleLifecycleChange(
  services: Services,
  state: LifecycleState
): void {
  if (state === 'background') {
    services.cache.saveCache('background');
  } else if (state === 'active') {
    checkTimeouts(services);
    void refreshBiometrics(services);
    if (selectIsOffline(useConnectionStore.getState())) {
      void services.database.reconnect();
    }
  }
}

function handleConnectivityChange(
  { database }: Services,
  isConnected: boolean
): void {
  const wasConnected = useConnectionStore.getState().isConnected;
  useConnectionStore.setState({ isConnected });
  if (isConnected && !wasConnected) {
    void database.reconnect();
  }
}

/** Restores the device's state and subscribes to it, once for the life of the process. */
export async function startServices(services: Services): Promise<void> {
  if (startedServices.has(services)) {
    return;
  }
  startedServices.add(services);
  const { device } = services;
  await restoreProfile(device.storage);
  await Promise.all([
    startLanguageSync(services.database),
    refreshBiometrics(services),
  ]);

  services.cache.startSaving();
  services.alerts.startListening();
  device.onConnectivityChange((isConnected) =>
    handleConnectivityChange(services, isConnected)
  );
  device.onLifecycleChange((state) => handleLifecycleChange(services, state));
  setInterval(() => checkTimeouts(services), TIMEOUT_CHECK_INTERVAL_MS);

  services.lock.lockIfIdle();
  services.session.restoreSession();
}
