import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../../../../domain';
import { AppText, Card, DetailRow, Row } from '../../ui';
import { describeRoles } from '../utils/describeRoles';

interface PersonCardProps {
  person: { displayName: string; userId: string; roles?: Role[] };
  pill?: ReactNode;
  children?: ReactNode;
}

export function PersonCard({
  person,
  pill,
  children,
}: PersonCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="large">
      <Row isSpread>
        <AppText variant="heading">{person.displayName}</AppText>
        {pill}
      </Row>
      <DetailRow label={t('signIn.userId')} value={person.userId} />
      {person.roles && (
        <DetailRow
          label={t('users.roles')}
          value={describeRoles(t, person.roles)}
        />
      )}
      {children}
    </Card>
  );
}
