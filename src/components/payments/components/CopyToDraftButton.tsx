import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPaymentFields, type Payment } from '../../../../domain';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCanAct } from '../../../hooks/useCanAct';
import { useMember } from '../../../hooks/useMember';
import { Button, ButtonRow } from '../../ui';

interface CopyToDraftButtonProps {
  payment: Payment;
}

export function CopyToDraftButton({
  payment,
}: CopyToDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today } = useMember();
  const canAct = useCanAct();
  const fields = {
    ...pickPaymentFields(payment),
    valueDate: payment.valueDate < today ? today : payment.valueDate,
  };
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Copy}
        label={t('form.copyToDraft')}
        isDisabled={!canAct}
        onPress={() => navigation.navigate('PaymentForm', { fields })}
      />
    </ButtonRow>
  );
}
