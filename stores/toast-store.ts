import { create } from 'zustand';

import { getErrorMessage } from '@/lib/api/errors';

export type Toast = {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'danger' | 'info';
  onUndo?: () => void;
  onOpen?: () => void;
};

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` above the current screen or sheet, replacing the previous one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'danger', message: getErrorMessage(error) });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
