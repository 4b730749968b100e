import { create } from 'zustand';
import type { Decision, Payment } from '../../domain';

export interface DecisionRequest {
  action: Decision;
  /** The versions that the user has seen. Only these are ever sent. */
  payments: Payment[];
  /** Called with the IDs that the server has decided. */
  onDecided?: (paymentIds: string[]) => void;
  /** Called when the user wants to look again at a payment that changed. */
  onReview: (paymentId: string) => void;
}

export const useDecisionStore = create<{ request: DecisionRequest | null }>(
  () => ({ request: null })
);

/** Does nothing while a confirmation is open, so a second gesture cannot swap its payments. */
export function openDecision(request: DecisionRequest): void {
  useDecisionStore.setState((state) => ({ request: state.request ?? request }));
}

export function closeDecision(): void {
  useDecisionStore.setState({ request: null });
}
