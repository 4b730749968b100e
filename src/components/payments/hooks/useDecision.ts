import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import {
  AppError,
  getCurrentRisk,
  toDecisionItem,
  type DecisionResult,
  type ErrorCode,
  type Payment,
} from '../../../../domain';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../hooks/useAsyncAction';
import { useMember } from '../../../hooks/useMember';
import { useServices } from '../../../hooks/useServices';
import type { Credential } from '../../../services/access/credentials';
import { storeRepliedPayments, useDataStore } from '../../../stores/dataStore';
import {
  closeDecision,
  useDecisionStore,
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
  included: Payment[];
  /** The current versions of the payments that changed after review. */
  changed: Payment[];
  setAside: Payment[];
  /** Set when the server's answer needs more than a toast. */
  outcome: Outcome | null;
  input: DecisionInput;
  task: AsyncAction;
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
  const task = useAsyncAction();
  const [batch, setBatch] = useState(() =>
    createBatch(action, request.payments, roster)
  );
  const [sentPayments, setSentPayments] = useState<Payment[]>([]);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const latestVersions = useLatestVersions(batch.payments);
  // While the request is in flight, newer versions are its own work.
  const included = task.isBusy
    ? sentPayments
    : batch.payments.filter(
        ({ version }, index) => version >= (latestVersions[index]?.version ?? 0)
      );
  const [firstPayment] = batch.payments;
  const isFlagged =
    batch.payments.length === 1 &&
    firstPayment &&
    getCurrentRisk(firstPayment, roster).riskFlag;
  const input = useDecisionInput(action, isFlagged ? firstPayment : null);

  function presentOutcome({ decidedCount, failures }: Outcome): void {
    const isStillOpen = useDecisionStore.getState().request === request;
    if (isStillOpen && (failures.length > 0 || batch.setAside.length > 0)) {
      setOutcome({ decidedCount, failures });
      return;
    }
    if (failures.length > 0) {
      showToast(t('decision.failed', { count: failures.length }), 'warning');
    } else {
      showToast(
        t(`decision.done.${getDecisionName(action, included, user)}`, {
          count: decidedCount,
        })
      );
    }
    if (isStillOpen) {
      closeDecision();
    }
  }

  async function sendDecision(credential?: Credential): Promise<void> {
    setSentPayments(included);
    const items = included.map((payment) =>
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
    presentOutcome({ decidedCount: decidedIds.length, failures });
    request.onDecided?.(decidedIds);
  }

  return {
    included,
    changed: latestVersions.filter(
      ({ id }) => !included.some((payment) => payment.id === id)
    ),
    setAside: batch.setAside,
    outcome,
    input,
    task,
    sendDecision,
    reviewNextFlagged() {
      setBatch(createBatch(action, batch.setAside, roster));
      setOutcome(null);
      input.setText('');
    },
  };
}
