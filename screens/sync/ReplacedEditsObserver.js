import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { IconTile } from '../../components/base/IconTile.js';
import { Dialog } from '../../components/overlays/Dialog.js';
import { useShowDialog } from '../../contexts/OverlayContext.js';
import { useAccount, useAccountState } from '../../contexts/SessionContext.js';
import { parseDocumentPath } from '../../domain/documentPaths.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useMember } from '../../hooks/useCouple.js';
import { DocumentRow } from './DocumentRow.js';

const MAX_LISTED_EDITS = 20;

function ReplacedEditRow({ path, document }) {
  const { t } = useTranslation('sync');
  const { nickname } = useMember(document.updatedBy);
  return (
    <DocumentRow
      collection={parseDocumentPath(path).collection}
      document={document}
      detail={t(document.deleted ? 'replaced.deletedBy' : 'replaced.editedBy', { nickname })}
    />
  );
}

function ReplacedEditsDialog({ onClose }) {
  const { t } = useTranslation('sync');
  const replacedEdits = useAccountState((state) => state.replacedEdits);
  const { reapplyReplacedEdit } = useAccount();
  const count = replacedEdits.length;

  const [reapplyEdits] = useAsyncAction(async () => {
    await Promise.all(replacedEdits.map(reapplyReplacedEdit));
    onClose();
  });

  return (
    <Dialog
      illustration={<IconTile icon="sync" size={56} />}
      title={t('replaced.title', { count })}
      message={t('replaced.message', { count })}
      actions={
        <>
          <Button label={t('replaced.dismiss')} onPress={onClose} />
          <Button
            variant="secondary"
            label={t('replaced.reapply', { count })}
            onPress={reapplyEdits}
          />
        </>
      }
      onClose={onClose}
    >
      <View>
        {replacedEdits.slice(0, MAX_LISTED_EDITS).map((edit, index) => (
          <ReplacedEditRow key={index} {...edit} />
        ))}
      </View>
    </Dialog>
  );
}

/** Tells the user when a newer version from another phone has replaced an edit of theirs. */
export function ReplacedEditsObserver() {
  const { dismissReplacedEdits } = useAccount();
  const hasReplacedEdits = useAccountState((state) => state.replacedEdits.length > 0);
  const showDialog = useShowDialog();

  const showReplacedEdits = useEffectEvent(async () => {
    await showDialog(ReplacedEditsDialog);
    dismissReplacedEdits();
  });

  useEffect(() => {
    if (hasReplacedEdits) {
      showReplacedEdits();
    }
  }, [hasReplacedEdits]);

  return null;
}
