import { create } from 'zustand';
import type { ErrorCode } from '../../domain';

interface Toast {
  id: number;
  tone: 'good' | 'warning' | 'danger';
  message: string;
}

/** The identity provider's page. */
export interface SsoPage {
  url: string;
  onRedirect: (url: string) => void;
  onFailure: (code: ErrorCode) => void;
}

interface UiState {
  ssoPage: SsoPage | null;
  toast: Toast | null;
  /** A link or tapped alert that waits for sign-in, entitlement and unlock. */
  pendingLink: string | null;
}

export const useUiStore = create<UiState>(() => ({
  ssoPage: null,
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
