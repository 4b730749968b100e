import type { ReactElement } from 'react';
import type { AsyncTask } from '../../hooks/useAsyncTask';
import { useCanAct } from '../../hooks/useCanAct';
import { Button } from './Button';
import { ConnectionNotice } from './ConnectionNotice';
import { ErrorNotice } from './ErrorNotice';

interface SubmitButtonProps {
  label: string;
  task: AsyncTask;
  onPress: () => void;
}

/** A sheet's main button, with the reason that it is disabled or that it failed. */
export function SubmitButton({
  label,
  task,
  onPress,
}: SubmitButtonProps): ReactElement {
  const canAct = useCanAct();
  return (
    <>
      <ConnectionNotice />
      <ErrorNotice code={task.error} />
      <Button
        label={label}
        isBusy={task.isBusy}
        isDisabled={!canAct}
        onPress={onPress}
      />
    </>
  );
}
