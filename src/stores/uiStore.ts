import { create } from 'zustand';

interface Toast {
  id: number;
  tone: 'good' | 'warning' | 'danger';
  message: string;
}

interface UiState {
  toast: Toast | null;
  /** A link or tapped alert that waits for sign-in, entitlement and unlock. */
  pendingLink: string | null;
}

export const useUiStore = create<UiState>(() => ({
  toast: null,
  pendingLink: null,
}));

export function showToast(message: string, tone: Toast['tone'] = 'good'): void {
  useUiStore.setState(({ toast }) => ({
    toast: { id: (toast?.id ?? 0) + 1, tone, message },
  }));
}

export function openLink(pendingLink: string): void {
  useUiStore.setState({ pendingLink });
}
