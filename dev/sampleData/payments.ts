import { composeIBAN } from 'ibantools';
import {
  DAY_MS,
  getDateInZone,
  MINUTE_MS,
  type Account,
  type Payment,
  type PaymentFields,
} from '../../domain';
import { getActor, type People } from './people';

export interface SampleClock {
  timeZone: string;
  /** Makes the server operations run this long before now. */
  setAge(ageMs: number): void;
}

const PAYEES = {
  halden: [
    'Halden Freight GmbH',
    'DE',
    '500700100094214300',
    'DEUTDEFFXXX',
    'EUR',
  ],
  haldenChanged: [
    'Halden Freight',
    'DE',
    '100110012620577118',
    'NTSBDEB1XXX',
    'EUR',
  ],
  brisa: ['Brisa Packaging', 'NL', 'RABO0312861332', 'RABONL2U', 'EUR'],
  kitano: ['Kitano Seiki', null, '0417726', 'BOTKJPJT', 'JPY'],
  ashgrove: ['Ashgrove Energy', 'GB', 'BARC20041538295432', 'BARCGB22', 'GBP'],
  lumo: ['Lumo Software', 'AT', '2011182215470785', 'GIBAATWW', 'EUR'],
  verdane: [
    'Verdane Growers',
    'DE',
    '700202700015820755',
    'HYVEDEMMXXX',
    'EUR',
  ],
  pacific: ['Pacific Cold Storage', null, '004410927', '021000021', 'USD'],
} as const;

type Payee = keyof typeof PAYEES;

const RELEASED_PAYMENTS: [
  Payee,
  amount: string,
  reference: string,
  daysAgo: number,
][] = [
  ['halden', '61400.00', 'INV-1962', 62],
  ['kitano', '3980000', 'KS-0094', 40],
  ['halden', '72950.00', 'INV-1998', 33],
  ['ashgrove', '9104.40', 'Supply 1180', 29],
  ['verdane', '88200.00', 'Harvest lot 7', 21],
  ['brisa', '11875.00', 'PO-87740', 16],
  ['halden', '58120.00', 'INV-2017', 6],
];

/** Takes payments to every status through the people who would act on them. */
export async function createPayments(
  people: People,
  accounts: Account[],
  clock: SampleClock
): Promise<Payment[]> {
  const initiator = getActor(people, 'initiator1');
  const authorizer = getActor(people, 'authorizer2');
  const releaser = getActor(people, 'releaser1');

  function buildFields(
    payee: Payee,
    amount: string,
    reference: string,
    daysAhead: number
  ): PaymentFields {
    const [beneficiaryName, countryCode, bban, bankCode, currency] =
      PAYEES[payee];
    const account =
      accounts.find((candidate) => candidate.currency === currency) ??
      accounts[0];
    return {
      debitAccountId: account?.id ?? '',
      beneficiaryName,
      beneficiaryAccount:
        (countryCode && composeIBAN({ countryCode, bban })) ?? bban,
      bankCode,
      amount,
      currency,
      valueDate: getDateInZone(Date.now() + daysAhead * DAY_MS, clock.timeZone),
      reference,
    };
  }

  function submitPayment(
    ...fields: Parameters<typeof buildFields>
  ): Promise<Payment> {
    return initiator.submitPayment(buildFields(...fields));
  }

  const releasedPayments = [];
  for (const [payee, amount, reference, daysAgo] of RELEASED_PAYMENTS) {
    clock.setAge(daysAgo * DAY_MS);
    const authorized = await authorizer.decidePayment(
      'authorize',
      await submitPayment(payee, amount, reference, 1 - daysAgo)
    );
    releasedPayments.push(await releaser.decidePayment('release', authorized));
  }

  clock.setAge(DAY_MS - MINUTE_MS);
  await authorizer.decidePayment(
    'reject',
    await submitPayment('brisa', '124805.00', 'PO-88213', 0),
    'The invoice is for 12,480.50'
  );
  const flagged = await submitPayment(
    'haldenChanged',
    '148200.00',
    'INV-2041',
    0
  );
  const { id: paymentId, version } = await initiator.saveDraft(
    buildFields('lumo', '450.00', 'Trial seats', 2)
  );
  await initiator.sendRequest('cancelPayment', { paymentId, version });

  clock.setAge(0);
  await authorizer.decidePayment('authorize', flagged);
  await submitPayment('brisa', '12480.50', 'PO-88213', 0);
  await authorizer.decidePayment(
    'authorize',
    await submitPayment('kitano', '4350000', 'KS-0117', 1)
  );
  await submitPayment('ashgrove', '8912.00', 'Supply 1215', 3);
  await submitPayment('lumo', '2300.00', 'Annual licences', 4);
  await submitPayment('verdane', '150000.00', 'Harvest lot 9', 6);
  await initiator.saveDraft(
    buildFields('pacific', '18640.00', 'Storage 4471', 7)
  );
  return releasedPayments;
}
