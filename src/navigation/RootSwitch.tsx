import type { ReactElement } from 'react';
import { CheckingScreen } from '../components/access';
import { useDataStore } from '../stores/dataStore';
import { useSessionStore } from '../stores/sessionStore';
import { AccessNavigator } from './AccessNavigator';
import { MemberRoot } from './MemberRoot';

/** The session's phase decides which screens exist, so no link or alert can reach others. */
export function RootSwitch(): ReactElement | null {
  const phase = useSessionStore((state) => state.phase);
  const user = useSessionStore((state) => state.user);
  const organization = useDataStore((state) => state.organization);

  if (phase === 'starting') {
    return null;
  }
  if (phase === 'signedOut' || phase === 'denied') {
    return <AccessNavigator key={phase} isSignedIn={phase === 'denied'} />;
  }
  return phase === 'entitled' && user && organization ? (
    <MemberRoot user={user} organization={organization} />
  ) : (
    <CheckingScreen />
  );
}
