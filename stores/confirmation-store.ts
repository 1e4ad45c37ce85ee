import { create } from 'zustand';

export type ConfirmationOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type ConfirmationRequest = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void };

export const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({ request: null }));

/** Resolves to true if the user confirms, and to false if they cancel or another request replaces this one. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  useConfirmationStore.getState().request?.resolve(false);
  return new Promise((resolve) => useConfirmationStore.setState({ request: { ...options, resolve } }));
}

export function clearConfirmation(): void {
  useConfirmationStore.setState({ request: null });
}
