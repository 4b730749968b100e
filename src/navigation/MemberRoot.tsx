import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import type { Organization, User } from '../../domain';
import { EnrollmentScreen, LockScreen } from '../components/access';
import { DecisionHost } from '../components/payments';
import { LockContext, ToastHost } from '../components/ui';
import { MemberContext } from '../hooks/useMember';
import { useServices } from '../hooks/useServices';
import { useToday } from '../hooks/useToday';
import { ignoreError } from '../services/async';
import { selectIsLive, useConnectionStore } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';
import { HideableView } from './HideableView';
import { MemberNavigator } from './MemberNavigator';

interface MemberRootProps {
  user: User;
  organization: Organization;
}

/** Everything behind the entitlement check. The lock hides the screens but keeps them mounted. */
export function MemberRoot({
  user,
  organization,
}: MemberRootProps): ReactElement {
  const { alerts, lock, requests } = useServices();
  const isLocked = useSessionStore((state) => state.isLocked);
  const isEnrolling = useSessionStore(
    (state) => state.enrollmentTicket !== null
  );
  const isLive = useConnectionStore(selectIsLive);
  const today = useToday(organization.timeZone);
  const member = useMemo(
    () => ({ user, organization, today }),
    [user, organization, today]
  );
  const lockState = useMemo(
    () => ({ isLocked, recordActivity: () => lock.recordActivity() }),
    [isLocked, lock]
  );

  useEffect(() => {
    void requests.reportInterruptedRequest();
  }, [requests]);

  const shouldEnableAlerts =
    user.notificationsEnabled && isLive && !isEnrolling;
  const enableAlerts = useEffectEvent(() => alerts.enableAlerts(user));
  useEffect(() => {
    if (shouldEnableAlerts) {
      enableAlerts().catch(ignoreError);
    }
  }, [shouldEnableAlerts]);

  return (
    <MemberContext value={member}>
      <LockContext value={lockState}>
        <HideableView isHidden={isLocked}>
          {isEnrolling ? <EnrollmentScreen /> : <MemberNavigator />}
          <DecisionHost />
        </HideableView>
      </LockContext>
      {isLocked ? <LockScreen /> : <ToastHost />}
    </MemberContext>
  );
}
