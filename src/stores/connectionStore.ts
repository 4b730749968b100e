import { create } from 'zustand';

interface ConnectionState {
  /** The device has a network. */
  isConnected: boolean;
  /** `stale` when Firestore is slow, unreachable or refusing. */
  dataStatus: 'connecting' | 'live' | 'stale';
  /** `unknown` from a lost reply until its receipt has been looked up. */
  requestStatus: 'idle' | 'sending' | 'unknown';
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isConnected: true,
  dataStatus: 'connecting',
  requestStatus: 'idle',
}));

export function selectIsOffline({
  isConnected,
  dataStatus,
}: ConnectionState): boolean {
  return !isConnected || dataStatus === 'stale';
}

export function selectIsLive({
  isConnected,
  dataStatus,
}: ConnectionState): boolean {
  return isConnected && dataStatus === 'live';
}

export function selectCanAct(state: ConnectionState): boolean {
  return selectIsLive(state) && !selectIsOutcomeUnknown(state);
}

export function selectIsOutcomeUnknown({
  requestStatus,
}: ConnectionState): boolean {
  return requestStatus === 'unknown';
}

export function selectIsAwaitingReply({
  requestStatus,
}: ConnectionState): boolean {
  return requestStatus !== 'idle';
}
