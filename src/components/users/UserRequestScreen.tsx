import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { BackHeader, MissingRecord } from '../ui';
import { UserRequestDetail } from './components/UserRequestDetail';
import { useUserRequests } from './hooks/useUserRequests';

export function UserRequestScreen({
  route,
}: ScreenProps<'UserRequest'>): ReactElement {
  const { t } = useTranslation();
  const requests = useUserRequests();
  const request = requests?.find(({ id }) => id === route.params.userRequestId);
  const header = <BackHeader title={t('notifications.user_request.title')} />;
  return request ? (
    <UserRequestDetail header={header} request={request} />
  ) : (
    <MissingRecord header={header} isLoading={!requests} />
  );
}
