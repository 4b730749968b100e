import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IssuedActivation } from '../../../../domain';
import { useCopyText } from '../../../hooks/useCopyText';
import { useMember } from '../../../hooks/useMember';
import { useFormat } from '../../../i18n';
import { AppText, Button, Card, DetailRow, Notice, Row } from '../../ui';

interface ActivationCodeCardProps {
  activation: IssuedActivation;
  userId: string;
}

export function ActivationCodeCard({
  activation: { activationCode, expiresAt },
  userId,
}: ActivationCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const { organization } = useMember();
  const { formatDateTime } = useFormat();
  const copyText = useCopyText();

  if (activationCode === null) {
    return <Notice tone="warning" message={t('users.codeLost')} />;
  }
  return (
    <>
      <Card variant="large" title={t('access.activationCode')}>
        <Row isSpread>
          <AppText variant="heading" selectable>
            {activationCode}
          </AppText>
          <Button
            variant="link"
            label={t('common.copy')}
            onPress={() => copyText(activationCode)}
          />
        </Row>
        <DetailRow label={t('signIn.orgId')} value={organization.id} />
        <DetailRow label={t('signIn.userId')} value={userId} />
        <DetailRow
          label={t('users.validUntil')}
          value={formatDateTime(expiresAt)}
        />
      </Card>
      <Notice tone="accent" message={t('users.codeHelp')} />
    </>
  );
}
