import type { Command } from 'commander';
import { AppError, isIban, parseBankCode } from '../../domain';
import { createAccount } from '../../functions/src/bank/accounts';
import {
  describeFieldError,
  parseAccountNumberArgument,
  parseCurrency,
  parseNameArgument,
  parseOrgIdArgument,
} from '../argumentParsers';
import type { ContextProvider } from '../connect';

interface AccountOptions {
  name: string;
  number: string;
  currency: string;
  bankCode?: string;
}

/** Its rules depend on `number`, so it cannot be parsed as a single option. */
function resolveBankCode({ bankCode = '', number }: AccountOptions): string {
  const result = parseBankCode(bankCode, isIban(number));
  if (!result.ok) {
    throw new AppError(
      'invalid_input',
      `--bank-code '${bankCode}' is invalid for account ${number}. ${describeFieldError(result.error)}`
    );
  }
  return result.value;
}

export function addAccountCommands(
  program: Command,
  getContext: ContextProvider
): void {
  program
    .command('account')
    .description('create a bank account')
    .command('create')
    .description(
      'create a bank account, which has no balance until its first statement'
    )
    .argument('<org-id>', 'the organization', parseOrgIdArgument)
    .requiredOption(
      '--name <name>',
      'the name that users see',
      parseNameArgument
    )
    .requiredOption(
      '--number <number>',
      'the IBAN or account number, as statements give it',
      parseAccountNumberArgument
    )
    .requiredOption(
      '--currency <code>',
      "the account's currency",
      parseCurrency
    )
    .option(
      '--bank-code <code>',
      'the BIC or clearing code; optional with an IBAN'
    )
    .action(async (orgId: string, options: AccountOptions) => {
      const bankCode = resolveBankCode(options);
      const { name, number, currency } = await createAccount(
        await getContext(),
        { ...options, orgId, bankCode }
      );
      console.log(
        `Created account ${number} ${currency} in ${orgId}: ${name}.`
      );
    });
}
