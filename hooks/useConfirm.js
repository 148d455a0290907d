import { ConfirmDialog } from '../components/overlays/ConfirmDialog.js';
import { useShowDialog } from '../contexts/OverlayContext.js';

/** Returns `confirm(props)`, which shows a ConfirmDialog and resolves with the user's answer. */
export function useConfirm() {
  const showDialog = useShowDialog();
  return (props) => showDialog(ConfirmDialog, props);
}
