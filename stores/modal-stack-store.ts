import { createStore } from 'zustand';

export const MODAL_EXIT_DURATION_MS = 160;

/** Time for UIKit to remove a dismissed view controller. */
const NATIVE_DISMISSAL_DELAY_MS = 50;

/** `parentId` is the modal whose content renders this one, or null for a screen. */
export type ModalRequest = { id: string; parentId: string | null };

export type ModalStackState = {
  /** Open modals, oldest first. */
  requests: ModalRequest[];
  /** Modals that exist natively, lowest first. Includes one that is animating out. */
  mountedIds: string[];
  /** The modal that is being dismissed. It unmounts even if it reopens, so its content always starts afresh. */
  dismissingId: string | null;
  openModal: (request: ModalRequest) => void;
  closeModal: (id: string) => void;
  /** Calls `callback` once the modal `id` is unmounted and native UI, such as a share sheet, can be presented. */
  runAfterDismissal: (id: string, callback: () => void) => void;
};

/** Returns the modals to show, lowest first: the newest child of `parentId`, then its newest child, and so on. */
export function getVisibleModalIds(requests: ModalRequest[], parentId: string | null = null): string[] {
  const newestChild = requests.findLast((request) => request.parentId === parentId);
  return newestChild ? [newestChild.id, ...getVisibleModalIds(requests, newestChild.id)] : [];
}

/**
 * Serializes the mounting of modals. On iOS a view controller presents one modal at a time, ignores a presentation
 * during a dismissal, and must outlive the modal that it presents.
 */
export function createModalStackStore() {
  return createStore<ModalStackState>((set, get, store) => {
    function reconcileModals() {
      const { requests, mountedIds, dismissingId } = get();
      if (dismissingId !== null) return;

      const visibleIds = getVisibleModalIds(requests);
      if (mountedIds.every((id) => visibleIds.includes(id))) {
        set({ mountedIds: visibleIds });
      } else {
        set({ dismissingId: mountedIds.at(-1) ?? null });
        setTimeout(unmountTopModal, MODAL_EXIT_DURATION_MS);
      }
    }

    function unmountTopModal() {
      set({ mountedIds: get().mountedIds.slice(0, -1) });
      setTimeout(finishDismissal, NATIVE_DISMISSAL_DELAY_MS);
    }

    function finishDismissal() {
      set({ dismissingId: null });
      reconcileModals();
    }

    return {
      requests: [],
      mountedIds: [],
      dismissingId: null,
      openModal: (request) => {
        set({ requests: [...get().requests, request] });
        reconcileModals();
      },
      closeModal: (id) => {
        set({ requests: get().requests.filter((request) => request.id !== id) });
        reconcileModals();
      },
      runAfterDismissal: (id, callback) => {
        const unsubscribe = store.subscribe(({ mountedIds, dismissingId }) => {
          if (dismissingId !== null || mountedIds.includes(id)) return;
          unsubscribe();
          callback();
        });
      },
    };
  });
}
