import type { Payment } from '../../../../domain';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useDataStore } from '../../../stores/dataStore';
import {
  dropOutdatedCopies,
  findPayment,
} from '../../../stores/paymentSelectors';

interface LivePayment {
  payment: Payment | undefined;
  /** The rules refuse a missing payment and another organization's alike. */
  isNotFound: boolean;
}

/** The newest known version of a payment, whether or not a list holds it. */
export function usePayment(paymentId: string | null): LivePayment {
  const { data, isRefused } = useLiveQuery(
    paymentId && `payment:${paymentId}`,
    (database) => database.watchPayment(paymentId ?? '')
  );
  const listedPayment = useDataStore((state) =>
    findPayment(state, paymentId ?? '')
  );
  const [payment] = dropOutdatedCopies(
    [data ?? [], listedPayment ?? []].flat()
  );
  return { payment, isNotFound: isRefused && !payment };
}
