import { PortalProvider } from '@gorhom/portal';
import { StyleSheet, View } from 'react-native';
import { useOverlayState } from '../../contexts/OverlayContext.js';
import { KeyboardAvoidingPage } from '../layout/KeyboardAvoidingPage.js';
import { Toast } from './Toast.js';

function CurrentDialog() {
  const dialog = useOverlayState((state) => state.dialogs[0]);
  return dialog && <dialog.Component key={dialog.key} {...dialog.props} onClose={dialog.onClose} />;
}

function CurrentToast() {
  const toast = useOverlayState((state) => state.toast);
  const hideToast = useOverlayState((state) => state.hideToast);
  return toast && <Toast key={toast.key} {...toast.props} onHide={hideToast} />;
}

/** Draws sheets, dialogs and toasts above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }) {
  const hasOpenModal = useOverlayState((state) => state.openModalCount > 0);
  return (
    <>
      <PortalProvider>
        <View aria-hidden={hasOpenModal} collapsable={false} style={styles.content}>
          {children}
        </View>
        <CurrentDialog />
      </PortalProvider>
      {/* Always mounted, so that a toast clears a keyboard that is already open. */}
      <KeyboardAvoidingPage style={[StyleSheet.absoluteFill, styles.toastLayer]}>
        <CurrentToast />
      </KeyboardAvoidingPage>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toastLayer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
