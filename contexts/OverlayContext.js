import { createContext, use, useState } from 'react';
import { createStore, useStore } from 'zustand';

const OverlayContext = createContext(null);

function createOverlayStore() {
  let nextKey = 0;
  return createStore((set) => ({
    /** Dialogs wait in this queue and appear one at a time. */
    dialogs: [],
    toast: null,
    openModalCount: 0,

    showDialog: (Component, props) =>
      new Promise((resolve) => {
        const key = nextKey++;
        function onClose(result) {
          set(({ dialogs }) => ({ dialogs: dialogs.filter((dialog) => dialog.key !== key) }));
          resolve(result);
        }
        set(({ dialogs, toast }) => ({
          dialogs: [...dialogs, { key, Component, props, onClose }],
          // On a short phone a toast covers the dialog's buttons, so a mere confirmation is hidden.
          toast: toast?.props.action || toast?.props.isError ? toast : null,
        }));
      }),

    showToast: (props) => set({ toast: { key: nextKey++, props } }),
    hideToast: () => set({ toast: null }),

    registerModal() {
      set(({ openModalCount }) => ({ openModalCount: openModalCount + 1 }));
      return () => set(({ openModalCount }) => ({ openModalCount: openModalCount - 1 }));
    },
  }));
}

export function OverlayProvider({ children }) {
  const [store] = useState(createOverlayStore);
  return <OverlayContext value={store}>{children}</OverlayContext>;
}

export function useOverlayState(selector) {
  return useStore(use(OverlayContext), selector);
}

/** Returns `showDialog(Component, props)`, which resolves with what Component passes to `onClose`. */
export function useShowDialog() {
  return useOverlayState((state) => state.showDialog);
}

/** Returns `showToast({ message, icon, isError, action: { label, onPress } })`. */
export function useShowToast() {
  return useOverlayState((state) => state.showToast);
}
