import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IssuedActivation, User } from '../../../../domain';
import { useCanAct } from '../../../hooks/useCanAct';
import { useServices } from '../../../hooks/useServices';
import { StepUpSheet } from '../../access';
import { Card, LinkRow } from '../../ui';
import { ActivationCodeCard } from './ActivationCodeCard';
import { ReasonSheet } from './ReasonSheet';

interface UserActionsProps {
  user: User;
}

const CHANGE_KINDS = {
  setUserRoles: 'roles_changed',
  reissueActivationCode: 'code_reissued',
  signOutUser: 'signed_out',
  suspendUser: 'suspended',
  reinstateUser: 'reinstated',
} as const;

type UserAction = keyof typeof CHANGE_KINDS;

function listActions({ status, activatedAt }: User): UserAction[] {
  if (status === 'suspended') {
    return ['reinstateUser'];
  }
  return [
    'setUserRoles',
    activatedAt === null ? 'reissueActivationCode' : 'signOutUser',
    'suspendUser',
  ];
}

export function UserActions({ user }: UserActionsProps): ReactElement {
  const { t } = useTranslation();
  const { requests } = useServices();
  const canAct = useCanAct();
  const [openAction, setOpenAction] = useState<UserAction | null>(null);
  const [activation, setActivation] = useState<IssuedActivation | null>(null);
  const uid = user.id;

  function renderSheet(action: UserAction): ReactElement {
    const sheetProps = {
      title: t(`users.action.${action}.title`),
      message: t(`users.action.${action}.help`, { name: user.displayName }),
      successMessage: t(`users.change.${CHANGE_KINDS[action]}`),
      onClose: () => setOpenAction(null),
    };
    switch (action) {
      case 'reissueActivationCode':
        return (
          <StepUpSheet
            {...sheetProps}
            onCredential={(credential) =>
              requests
                .sendRequest(action, { uid }, credential)
                .then(setActivation)
            }
          />
        );
      case 'setUserRoles':
        return (
          <ReasonSheet
            {...sheetProps}
            needsStepUp
            initialRoles={user.roles}
            onSubmit={(values, credential) =>
              requests.sendRequest(action, { uid, ...values }, credential)
            }
          />
        );
      default:
        return (
          <ReasonSheet
            {...sheetProps}
            needsStepUp={action === 'reinstateUser'}
            onSubmit={({ reason }, credential) =>
              requests.sendRequest(action, { uid, reason }, credential)
            }
          />
        );
    }
  }

  return (
    <>
      {activation && (
        <ActivationCodeCard activation={activation} userId={user.userId} />
      )}
      <Card>
        {listActions(user).map((action) => (
          <LinkRow
            key={action}
            title={t(`users.action.${action}.title`)}
            isDisabled={!canAct}
            onPress={() => setOpenAction(action)}
          />
        ))}
      </Card>
      {openAction && renderSheet(openAction)}
    </>
  );
}
