import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';
import {
  AppError,
  getCurrentRisk,
  toDecisionItem,
  type DecisionResult,
  type ErrorCode,
  type Payment,
} from '../../../../domain';
import { useAsyncTask, type AsyncTask } from '../../../hooks/useAsyncTask';
import { useMember } from '../../../hooks/useMember';
import { useServices } from '../../../hooks/useServices';
import type { Credential } from '../../../services/access/credentials';
import { storeRepliedPayments, useDataStore } from '../../../stores/dataStore';
import {
  closeDecision,
  type DecisionRequest,
} from '../../../stores/decisionStore';
import { findPayment } from '../../../stores/paymentSelectors';
import { showToast } from '../../../stores/uiStore';
import { createBatch } from '../utils/batch';
import { getDecisionName } from '../utils/decisions';
import { useDecisionInput, type DecisionInput } from './useDecisionInput';
import { usePayment } from './usePayment';

export interface Failure {
  payment: Payment;
  error: ErrorCode;
}

export interface Outcome {
  decidedCount: number;
  failures: Failure[];
}

export interface DecisionFlow {
  /** The reviewed payments that will be sent. */
  includedPayments: Payment[];
  /** The current versions of the payments that changed after review. */
  changedPayments: Payment[];
  deferredPayments: Payment[];
  /** Set when the server's answer needs more than a toast. */
  outcome: Outcome | null;
  input: DecisionInput;
  task: AsyncTask;
  sendDecision(credential?: Credential): Promise<void>;
  reviewNextFlagged(): void;
}

function useLatestVersions(payments: Payment[]): Payment[] {
  const { payment: watchedPayment } = usePayment(
    payments.length === 1 ? (payments[0]?.id ?? null) : null
  );
  const listedPayments = useDataStore(
    useShallow((state) =>
      payments.map((payment) => findPayment(state, payment.id) ?? payment)
    )
  );
  return watchedPayment ? [watchedPayment] : listedPayments;
}

/** A payment without a result was left out because it had changed. */
function listFailures(
  payments: Payment[],
  results: DecisionResult[]
): Failure[] {
  return payments.flatMap((payment) => {
    const result = results.find(({ paymentId }) => paymentId === payment.id);
    return result?.ok
      ? []
      : { payment, error: result?.error ?? 'version_conflict' };
  });
}

export function useDecision(request: DecisionRequest): DecisionFlow {
  const { action } = request;
  const { t } = useTranslation();
  const { requests } = useServices();
  const { user, organization } = useMember();
  const { roster } = organization;
  const task = useAsyncTask();
  const [batch, setBatch] = useState(() =>
    createBatch(action, request.payments, roster)
  );
  const [includedPayments, setIncludedPayments] = useState(batch.payments);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const latestVersions = useLatestVersions(batch.payments);
  const unchangedPayments = batch.payments.filter(
    ({ version }, index) => version >= (latestVersions[index]?.version ?? 0)
  );
  // Fixed from the confirming tap on, when newer versions may be this request's own work.
  if (!task.isBusy && !shallow(includedPayments, unchangedPayments)) {
    setIncludedPayments(unchangedPayments);
  }
  const [firstPayment] = batch.payments;
  const isFlagged =
    batch.payments.length === 1 &&
    firstPayment &&
    getCurrentRisk(firstPayment, roster).riskFlag;
  const input = useDecisionInput(action, isFlagged ? firstPayment : null);

  async function sendDecision(credential?: Credential): Promise<void> {
    const items = includedPayments.map((payment) =>
      toDecisionItem(payment, input.typedAmount)
    );
    const { results } = await requests.sendRequest(
      'decidePayments',
      { action, items, reason: input.reason },
      credential
    );
    storeRepliedPayments(
      results.flatMap(({ payment, ok }) =>
        payment ? { payment, isOwnChange: ok } : []
      )
    );

    const failures = listFailures(batch.payments, results);
    if (batch.payments.length === 1 && failures[0]) {
      throw new AppError(failures[0].error);
    }
    const decidedIds = results
      .filter(({ ok }) => ok)
      .map(({ paymentId }) => paymentId);
    if (failures.length > 0 || batch.deferredPayments.length > 0) {
      setOutcome({ decidedCount: decidedIds.length, failures });
    } else {
      const name = getDecisionName(action, includedPayments, user);
      showToast(t(`decision.done.${name}`, { count: decidedIds.length }));
      closeDecision();
    }
    request.onDecided?.(decidedIds);
  }

  return {
    includedPayments,
    changedPayments: latestVersions.filter(
      ({ id }) => !includedPayments.some((payment) => payment.id === id)
    ),
    deferredPayments: batch.deferredPayments,
    outcome,
    input,
    task,
    sendDecision,
    reviewNextFlagged() {
      setBatch(createBatch(action, batch.deferredPayments, roster));
      setOutcome(null);
      input.setText('');
    },
  };
}
