export { DecisionHost } from './components/DecisionHost';
export { PaymentRow } from './components/PaymentRow';
export { formatListCount, usePaymentList } from './hooks/usePaymentList';
export { PaymentDetailScreen } from './PaymentDetailScreen';
export { PaymentFormScreen } from './PaymentFormScreen';
export { PaymentListScreen } from './PaymentListScreen';
