import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

interface SelectionMarkProps {
  isChecked: boolean;
}

export function SelectionMark({ isChecked }: SelectionMarkProps): ReactElement {
  return isChecked ? (
    <Icon icon={CircleCheck} tone="accent" />
  ) : (
    <Icon icon={Circle} tone="quiet" />
  );
}
