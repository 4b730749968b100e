import { useState } from 'react';
import type { Payment } from '../../../../domain';
import {
  selectIsAwaitingReply,
  useConnectionStore,
} from '../../../stores/connectionStore';
import { useDataStore } from '../../../stores/dataStore';

interface ReviewedPayment {
  /** Another user or device changed the payment after it was first shown. */
  hasChanged: boolean;
  markReviewed(): void;
}

export function useReviewedPayment(payment: Payment): ReviewedPayment {
  // Null adopts whichever version renders next.
  const [reviewedVersion, setReviewedVersion] = useState<number | null>(
    payment.version
  );
  const reply = useDataStore((state) => state.repliedPayments[payment.id]);
  // The listener can deliver this device's own change before the reply identifies it.
  const isAwaitingReply = useConnectionStore(selectIsAwaitingReply);

  const isOwnChange =
    reply?.isOwnChange === true && reply.payment.version === payment.version;
  if (
    reviewedVersion !== payment.version &&
    (isOwnChange || reviewedVersion === null)
  ) {
    setReviewedVersion(payment.version);
  }
  return {
    hasChanged: reviewedVersion !== payment.version && !isAwaitingReply,
    markReviewed: () => setReviewedVersion(null),
  };
}
