import { parseLink } from '../../../src/navigation/links';

test.each([
  [
    'countersign://payments/abc123',
    { name: 'PaymentDetail', params: { paymentId: 'abc123' } },
  ],
  [
    'countersign://requests/abc123',
    { name: 'UserRequest', params: { userRequestId: 'abc123' } },
  ],
  ['countersign://inbox', { name: 'Inbox' }],
])('%s opens its screen', (link, expected) => {
  expect(parseLink(link)).toEqual(expected);
});

test.each([
  '',
  'countersign://payments/',
  'countersign://payments/..',
  'countersign://payments/a/approvals/1',
  'countersign://users/a',
  'otherscheme://payments/a',
])('"%s" opens nothing', (link) => {
  expect(parseLink(link)).toBeNull();
});
