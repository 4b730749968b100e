import { useMember } from './useMember';

/** For display only. The authorization threshold uses the organization's currency. */
export function useReportingCurrency(): string {
  const { user, organization } = useMember();
  return user.reportingCurrency ?? organization.reportingCurrency;
}
