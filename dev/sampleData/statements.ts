import { TZDate } from '@date-fns/tz';
import { startOfDay } from 'date-fns/startOfDay';
import type { Account, Payment } from '../../domain';
import { importStatements } from '../../functions/src/bank/importStatements';
import type { ServerContext } from '../../functions/src/core/context';
import type { SampleOrganization } from './organizations';

const TODAYS_MOVEMENTS = [
  ['-18400.00', 'Nordwind Leasing'],
  ['84250.00', 'Kaufring Markets'],
  ['-31980.40', 'Customs duty'],
  ['176400.00', 'Alpen Retail Group'],
  ['-52300.00', 'Card settlement'],
  ['-214900.00', 'Payroll funding'],
  ['54120.75', 'Bistro Partners'],
  ['112800.00', 'Harbour Wholesale'],
] as const;

/** Books `releasedPayments` on their own days, and spreads movements over today so far. */
export async function importSampleStatements(
  context: ServerContext,
  organization: SampleOrganization,
  accounts: Account[],
  releasedPayments: Payment[]
): Promise<void> {
  const now = context.now();
  const dayStart = startOfDay(
    new TZDate(now, organization.fields.timeZone)
  ).getTime();
  const todaysMovements = TODAYS_MOVEMENTS.map(
    ([amount, description], index) => ({
      time: Math.round(
        dayStart +
          (now - dayStart) * (0.4 + (0.6 * index) / TODAYS_MOVEMENTS.length)
      ),
      amount,
      description,
    })
  );

  const statements = organization.accounts.map(
    ({ number, currency, ledgerBalance, availableBalance }, index) => {
      const bookings = releasedPayments
        .filter(({ debitAccountId }) => debitAccountId === accounts[index]?.id)
        .map(({ id, amount, beneficiaryName, updatedAt }) => ({
          time: updatedAt,
          amount: `-${amount}`,
          description: beneficiaryName,
          endToEndIds: [id],
        }));
      const movements =
        index === 0 ? [...bookings, ...todaysMovements] : bookings;
      return {
        account: number,
        currency,
        ledgerBalance,
        availableBalance,
        balanceTime: now,
        movements,
      };
    }
  );
  await importStatements(context, statements);
}
