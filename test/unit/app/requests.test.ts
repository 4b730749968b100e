import { AppError } from '../../../domain';
import { TransportError } from '../../../src/services/firebase/ApiService';
import { RequestService } from '../../../src/services/RequestService';
import { useConnectionStore } from '../../../src/stores/connectionStore';
import { useProfileStore } from '../../../src/stores/profileStore';

const callOperation = jest.fn();
const requests = new RequestService(
  { getRandomBytes: (byteCount) => new Uint8Array(byteCount) },
  { callOperation },
  null
);

beforeEach(() => {
  useProfileStore.setState({ session: { id: 'session', uid: 'me' } });
});

test('a reply that arrives after sign-out yields no data', async () => {
  callOperation.mockResolvedValueOnce({ payment: { id: 'payment' } });
  const reply = requests.sendRequest('cancelPayment', {});
  useProfileStore.setState({ session: null });
  await expect(reply).rejects.toMatchObject({ code: 'outcome_unknown' });
});

test('a refused receipt lookup does not block later requests', async () => {
  callOperation
    .mockRejectedValueOnce(new TransportError('lost'))
    .mockRejectedValueOnce(new AppError('not_entitled'));
  await expect(requests.sendRequest('cancelPayment', {})).rejects.toMatchObject(
    { code: 'outcome_unknown' }
  );
  expect(useConnectionStore.getState().requestStatus).toBe('idle');
});
