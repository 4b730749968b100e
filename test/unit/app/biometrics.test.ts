import { BiometricService } from '../../../src/services/access/BiometricService';
import { BiometricError } from '../../../src/services/device';
import { useProfileStore } from '../../../src/stores/profileStore';
import { useSessionStore } from '../../../src/stores/sessionStore';

let store;
let service;

beforeEach(() => {
  store = {
    readSecret: jest.fn().mockResolvedValue('07'.repeat(32)),
    deleteSecret: jest.fn().mockResolvedValue(),
  };
  service = new BiometricService({ biometrics: store }, null);
  useProfileStore.setState({
    biometricsAllowed: true,
    enrollment: { keyId: 'key', failureCount: 0 },
  });
  useSessionStore.setState({ biometricKind: 'faceId' });
});

function failPrompt(code) {
  store.readSecret.mockRejectedValueOnce(new BiometricError(code));
  return service.signMessage('message').catch((error) => error.code);
}

test('a lockout blocks further prompts', async () => {
  await failPrompt('lockout');
  await expect(service.signMessage('message')).rejects.toMatchObject({
    code: 'biometrics_blocked',
  });
  expect(store.readSecret).toHaveBeenCalledTimes(1);
});

test('a match resets the failure count', async () => {
  await failPrompt('mismatch');
  await service.signMessage('message');
  expect(useProfileStore.getState().enrollment.failureCount).toBe(0);
});

test('changed biometrics delete the enrollment', async () => {
  expect(await failPrompt('invalidated')).toBe('biometric_key_invalid');
  expect(useProfileStore.getState().enrollment).toBeNull();
});

test('a market that is off shows no prompt', async () => {
  useProfileStore.setState({ biometricsAllowed: false });
  await expect(service.signMessage('message')).rejects.toMatchObject({
    code: 'biometrics_not_allowed',
  });
  expect(store.readSecret).not.toHaveBeenCalled();
});
