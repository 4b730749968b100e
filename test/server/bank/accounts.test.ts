import { createBank } from './support/bank';

test('a new account has no balance', async () => {
  const bank = await createBank();
  expect(await bank.readAccount()).toMatchObject({
    ledgerBalance: null,
    availableBalance: null,
    updatedAt: null,
  });
});

test('a number and currency identify one account', async () => {
  const bank = await createBank();
  await expect(bank.addAccount({ name: 'Second' })).rejects.toThrow(
    'already exists'
  );
});

test('a statement reaches only the account in its currency', async () => {
  const bank = await createBank();
  await bank.addAccount({ currency: 'USD' });
  await bank.importStatement({ currency: 'USD' });
  expect((await bank.readAccount()).ledgerBalance).toBeNull();
});

test('an account needs an existing organization', async () => {
  const bank = await createBank();
  await expect(
    bank.addAccount({ orgId: 'unknown', number: '1' })
  ).rejects.toThrow('orgId=unknown');
});
