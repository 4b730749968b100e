export { BalancesScreen } from './BalancesScreen';
export { AccountRow } from './components/AccountRow';
export { IntradayChart } from './components/IntradayChart';
export { ReportingTotal } from './components/ReportingTotal';
export { useMovements } from './hooks/useMovements';
export { IntradayScreen } from './IntradayScreen';
