import { useEffect, type ReactElement } from 'react';
import { closeDecision, useDecisionStore } from '../../../stores/decisionStore';
import { DecisionSheet } from './DecisionSheet';

/** Shows the confirmation that any screen has opened. It unmounts with the entitlement. */
export function DecisionHost(): ReactElement | null {
  const request = useDecisionStore((state) => state.request);
  useEffect(() => closeDecision, []);
  return request && <DecisionSheet request={request} />;
}
