import type { OrganizationFields } from '../../functions/src/access/operatorOperations';

export interface SampleOrganization {
  fields: OrganizationFields;
  description: string;
  accounts: {
    name: string;
    number: string;
    currency: string;
    ledgerBalance: string;
    availableBalance: string;
  }[];
}

export const BIOMETRIC_MARKETS = ['DE', 'NO'];
export const BUSY_ORG_ID = 'meridian';
export const SSO_ORG_ID = 'nordlys';
/** Has no password; this is also the login name at the identity provider. */
export const SSO_USER_ID = 'astrid';

export const SAMPLE_ORGANIZATIONS: SampleOrganization[] = [
  {
    fields: {
      id: BUSY_ORG_ID,
      name: 'Meridian Foods',
      market: 'DE',
      reportingCurrency: 'EUR',
      timeZone: 'Europe/Berlin',
    },
    description: 'busy, with payments in every state',
    accounts: [
      {
        name: 'Operating',
        number: '0044113000',
        currency: 'EUR',
        ledgerBalance: '2402110.12',
        availableBalance: '2381940.12',
      },
      {
        name: 'Payroll',
        number: '0031926819',
        currency: 'GBP',
        ledgerBalance: '612300.00',
        availableBalance: '612300.00',
      },
      {
        name: 'Tokyo branch',
        number: '0077504471',
        currency: 'JPY',
        ledgerBalance: '58200000',
        availableBalance: '58200000',
      },
    ],
  },
  {
    fields: {
      id: 'andes',
      name: 'Andes Minerals',
      market: 'CL',
      reportingCurrency: 'USD',
      timeZone: 'America/Santiago',
    },
    description: 'in a market without biometrics',
    accounts: [
      {
        name: 'Operating',
        number: '0090017702',
        currency: 'USD',
        ledgerBalance: '840000.00',
        availableBalance: '840000.00',
      },
    ],
  },
  {
    fields: {
      id: SSO_ORG_ID,
      name: 'Nordlys Shipping',
      market: 'NO',
      reportingCurrency: 'EUR',
      timeZone: 'Europe/Oslo',
    },
    description: `with single sign-on (company login "${SSO_USER_ID}")`,
    accounts: [
      {
        name: 'Operating',
        number: '0015038810',
        currency: 'EUR',
        ledgerBalance: '1275000.00',
        availableBalance: '1275000.00',
      },
    ],
  },
  {
    fields: {
      id: 'newco',
      name: 'Newco',
      market: 'DE',
      reportingCurrency: 'EUR',
      timeZone: 'Europe/Berlin',
    },
    description: 'empty',
    accounts: [],
  },
];

export const SAMPLE_RATES = {
  CHF: '0.9412',
  GBP: '0.8460',
  JPY: '171.20',
  NOK: '11.642',
  USD: '1.0875',
};
