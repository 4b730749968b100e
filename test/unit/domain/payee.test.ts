import { getPayeeAccountKey, getPayeeNameKey } from '../../../domain';
import { IBAN } from './fixtures';

test.each([
  ['Acme Trading', ' ACME  trading '],
  ['Acme Trading', 'AcmeTrading'],
  ['Acme', 'Acme Co., Ltd.'],
  ['Acme', 'Acme GmbH & Co. KG'],
  ['Acme', 'Acme Sp. z o.o.'],
  ['Acme', 'Acme S.à r.l.'],
  ['Acme', 'PT Acme Tbk'],
  ['Acme', 'Ａｃｍｅ'],
  ['Acme', 'Ac\uFE0Fme\u3164'],
  ['Müller', 'Mueller'],
  ['Müller', 'Muller'],
  ['Nova Energy', 'NovaEnergy'],
  ['Yıldız A.Ş.', 'YILDIZ'],
  ['ООО «Ромашка»', 'Ромашка'],
  ['株式会社山田', '山田㈱'],
])('%j and %j are one payee name', (left, right) => {
  expect(getPayeeNameKey(left)).toBe(getPayeeNameKey(right));
});

test.each([
  ['Acme Trading', 'Acme Shipping'],
  ['Supplier 1', 'Supplier 2'],
  ['Visa', 'Vi'],
  ['SAS', 'AG'],
  ['***', '???'],
  ['ガス', 'カス'],
])('%j and %j are different payee names', (left, right) => {
  expect(getPayeeNameKey(left)).not.toBe(getPayeeNameKey(right));
});

test.each([
  [[IBAN, ''], [IBAN, 'COBADEFF'], true],
  [['12-345', '20-00-00'], ['12345', '200000'], true],
  [['12345', 'CHASUS33'], ['12345', 'CHASUS33XXX'], true],
  [['12345', '200000'], ['12345', '300000'], false],
  [['012345', '200000'], ['12345', '200000'], false],
])('accounts %j and %j share a key: %s', (left, right, expected) => {
  const [leftKey, rightKey] = [left, right].map(
    ([beneficiaryAccount, bankCode]) =>
      getPayeeAccountKey({ beneficiaryAccount, bankCode })
  );

  expect(leftKey === rightKey).toBe(expected);
});
