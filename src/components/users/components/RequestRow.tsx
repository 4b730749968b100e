import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserRequest } from '../../../../domain';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { LinkRow } from '../../ui';
import { describeRoles } from '../utils/describeRoles';
import { RequestStatusPill } from './RequestStatusPill';

interface RequestRowProps {
  request: UserRequest;
}

export function RequestRow({ request }: RequestRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <LinkRow
      isCard
      title={request.displayName}
      description={describeRoles(t, request.requestedRoles)}
      onPress={() =>
        navigation.navigate('UserRequest', { userRequestId: request.id })
      }
    >
      <RequestStatusPill status={request.status} />
    </LinkRow>
  );
}
