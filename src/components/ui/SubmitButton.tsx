import type { ReactElement } from 'react';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import { useCanAct } from '../../hooks/useCanAct';
import { Button } from './Button';
import { ConnectionNotice } from './ConnectionNotice';
import { ErrorNotice } from './ErrorNotice';

interface SubmitButtonProps {
  label: string;
  action: AsyncAction;
  onPress: () => void;
}

/** A sheet's main button, with the reason that it is disabled or that it failed. */
export function SubmitButton({
  label,
  action,
  onPress,
}: SubmitButtonProps): ReactElement {
  const canAct = useCanAct();
  return (
    <>
      <ConnectionNotice />
      <ErrorNotice code={action.error} />
      <Button
        label={label}
        isBusy={action.isBusy}
        isDisabled={!canAct}
        onPress={onPress}
      />
    </>
  );
}
