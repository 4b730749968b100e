import { selectCanAct, useConnectionStore } from '../stores/connectionStore';

/** False while the data is not live, or an earlier action's outcome is unknown. */
export function useCanAct(): boolean {
  return useConnectionStore(selectCanAct);
}
