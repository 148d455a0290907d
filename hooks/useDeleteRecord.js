import { useTranslation } from 'react-i18next';
import { useShowToast } from '../contexts/OverlayContext.js';
import { useAccount } from '../contexts/SessionContext.js';
import { useAsyncAction, useShowError } from './useAsyncAction.js';
import { useConfirm } from './useConfirm.js';

/**
 * Returns `requestDelete(id, { title, message, deletedMessage, onDeleted })`, which asks for
 * confirmation, deletes the record and offers Undo in a toast.
 */
export function useDeleteRecord(collection) {
  const { t } = useTranslation();
  const { deleteRecord, restoreRecord } = useAccount();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const showError = useShowError();

  const [requestDelete] = useAsyncAction(async (id, { deletedMessage, onDeleted, ...dialog }) => {
    const defaults = { icon: 'trash', confirmLabel: t('actions.delete'), isDestructive: true };
    if (await confirm({ ...defaults, ...dialog })) {
      await deleteRecord(collection, id);
      onDeleted?.();
      const undoDelete = () => restoreRecord(collection, id).catch(showError);
      showToast({
        message: deletedMessage,
        action: { label: t('actions.undo'), onPress: undoDelete },
      });
    }
  });
  return requestDelete;
}
