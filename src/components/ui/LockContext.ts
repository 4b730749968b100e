import { createContext } from 'react';

interface LockState {
  isLocked: boolean;
  /** Restarts the idle timeout. Touches do so already; typing on the keyboard does not. */
  recordActivity: () => void;
}

export const LockContext = createContext<LockState>({
  isLocked: false,
  recordActivity: () => {},
});
