import { startStandInBank } from '../../../dev/standInBank';
import { storeQuotes } from '../../../functions/src/bank/rates';
import { createBank, DATE } from './support/bank';

function waitUntilBooked(accountRef) {
  return new Promise((resolve, reject) => {
    const unsubscribe = accountRef.onSnapshot((snapshot) => {
      const account = snapshot.data();
      if (Object.keys(account.unbookedDebits).length === 0) {
        unsubscribe();
        resolve(account);
      }
    }, reject);
  });
}

test("the stand-in bank debits each released payment in the account's currency", async () => {
  const bank = await createBank();
  await bank.importStatement();
  await storeQuotes(bank.context, { USD: { rate: '1.25', date: DATE } });
  await bank.releasePayments(1);
  await bank.releasePayments(1, { amount: '125.00', currency: 'USD' });

  const stopBank = startStandInBank(bank.context);
  const account = await waitUntilBooked(
    bank.collections.accounts.doc(bank.account.id)
  ).finally(stopBank);

  expect(account).toMatchObject({
    ledgerBalance: '400.00',
    availableBalance: '300.00',
  });
});
