import { buildIntentMessage } from '../../../domain';

function buildMessage(input) {
  return buildIntentMessage('session', 'decidePayments', input);
}

test('the message names the session, the operation and the input, without the proof', () => {
  expect(buildMessage({ requestId: 'id', proof: { kind: 'token' } })).toBe(
    'countersign-intent\nsession\n{"input":{"requestId":"id"},"operation":"decidePayments"}'
  );
});

test('the order of keys does not change the message', () => {
  expect(buildMessage({ items: [{ version: 1, amount: '5' }] })).toBe(
    buildMessage({ items: [{ amount: '5', version: 1 }] })
  );
});

test('an undefined field is signed like the null that the Functions SDK sends for it', () => {
  expect(
    buildMessage({ reason: undefined, items: [{ typedAmount: undefined }] })
  ).toBe(buildMessage({ reason: null, items: [{ typedAmount: null }] }));
});
