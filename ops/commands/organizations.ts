import type { Command } from 'commander';
import type { SsoSettings } from '../../domain';
import {
  createOrganization,
  setMarketBiometrics,
  setSingleSignOn,
} from '../../functions/src/access/operatorOperations';
import {
  parseClientId,
  parseCurrency,
  parseMarket,
  parseNameArgument,
  parseOrgIdArgument,
  parseProviderId,
  parseSecureUrl,
  parseSwitch,
  parseTimeZone,
} from '../argumentParsers';
import type { ContextProvider } from '../connect';

interface OrganizationOptions {
  name: string;
  market: string;
  currency: string;
  timeZone: string;
}

export function addOrganizationCommands(
  program: Command,
  getContext: ContextProvider
): void {
  program
    .command('org')
    .description('create a client organization')
    .command('create')
    .description('create a client organization')
    .argument(
      '<org-id>',
      'the ID that its users type to sign in',
      parseOrgIdArgument
    )
    .requiredOption(
      '--name <name>',
      'its legal name, exported as the debtor',
      parseNameArgument
    )
    .requiredOption(
      '--market <country>',
      'its country, such as DE',
      parseMarket
    )
    .requiredOption(
      '--currency <code>',
      'its reporting currency, such as EUR',
      parseCurrency
    )
    .requiredOption(
      '--time-zone <zone>',
      'the zone of its value dates, such as Europe/Berlin',
      parseTimeZone
    )
    .action(
      async (
        id: string,
        { name, market, currency, timeZone }: OrganizationOptions
      ) => {
        await createOrganization(await getContext(), {
          id,
          name,
          market,
          reportingCurrency: currency,
          timeZone,
        });
        console.log(
          `Created organization ${id}: ${name} (${market}, ${currency}, ${timeZone}).`
        );
      }
    );
}

export function addMarketCommands(
  program: Command,
  getContext: ContextProvider
): void {
  program
    .command('market')
    .description("set a market's biometric flag")
    .command('biometrics')
    .description(
      'allow or forbid biometrics for every organization in a market'
    )
    .argument('<country>', 'the market, such as DE', parseMarket)
    .argument('<state>', 'on or off', parseSwitch)
    .action(async (market: string, isEnabled: boolean) => {
      await setMarketBiometrics(await getContext(), market, isEnabled);
      console.log(`Biometrics are ${isEnabled ? 'on' : 'off'} in ${market}.`);
    });
}

export function addSsoCommands(
  program: Command,
  getContext: ContextProvider
): void {
  const ssoCommand = program
    .command('sso')
    .description("set or remove an organization's single sign-on");

  ssoCommand
    .command('set')
    .description('switch on single sign-on through an OpenID Connect provider')
    .argument('<org-id>', 'the organization', parseOrgIdArgument)
    .requiredOption(
      '--provider-id <id>',
      'the provider in Firebase Auth, such as oidc.acme',
      parseProviderId
    )
    .requiredOption('--issuer <url>', "the provider's issuer", parseSecureUrl)
    .requiredOption(
      '--client-id <id>',
      "the app's client ID at the provider",
      parseClientId
    )
    .requiredOption(
      '--authorization-endpoint <url>',
      "the provider's authorization endpoint",
      parseSecureUrl
    )
    .requiredOption(
      '--token-endpoint <url>',
      "the provider's token endpoint",
      parseSecureUrl
    )
    .action(async (orgId: string, settings: SsoSettings) => {
      await setSingleSignOn(await getContext(), orgId, settings);
      console.log(
        `Single sign-on is on for ${orgId}, through ${settings.providerId}.`
      );
    });

  ssoCommand
    .command('remove')
    .description('switch off single sign-on')
    .argument('<org-id>', 'the organization', parseOrgIdArgument)
    .action(async (orgId: string) => {
      await setSingleSignOn(await getContext(), orgId, null);
      console.log(
        `Single sign-on is off for ${orgId}. Each user who signed in with it needs "user reset-password".`
      );
    });
}
