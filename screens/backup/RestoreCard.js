import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { IconTile } from '../../components/base/IconTile.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { BackupError } from '../../domain/backup/backupFile.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { readBackupFile } from '../../services/backup/readBackupFile.js';
import { RestoreSheet } from './RestoreSheet.js';

export function RestoreCard() {
  const { t } = useTranslation('backup');
  const { sharing } = useAdapters();
  const [backup, setBackup] = useState(null);
  const [backupError, setBackupError] = useState(null);

  const [chooseFile, isReading] = useAsyncAction(async () => {
    try {
      const file = await sharing.pickFile();
      setBackup(file && (await readBackupFile(file)));
    } catch (error) {
      if (!(error instanceof BackupError)) {
        throw error;
      }
      setBackupError(error);
    }
  }, 'common:errors.openFailed');

  function closeErrorDialog(shouldChooseAgain) {
    setBackupError(null);
    if (shouldChooseAgain) {
      chooseFile();
    }
  }

  return (
    <Card hasRows>
      <ListRow
        leading={<IconTile icon="folder-open" color="accent" size={40} />}
        title={t('restore.choose')}
        subtitle={t(isReading ? 'restore.reading' : 'restore.hint')}
        hasChevron
        onPress={chooseFile}
      />
      {backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
      {backupError && (
        <ConfirmDialog
          icon="alert-circle"
          title={t('errors.title')}
          message={`${t(`errors.${backupError.code}`, backupError.details)} ${t('errors.unchanged')}`}
          confirmLabel={t('errors.chooseAgain')}
          onClose={closeErrorDialog}
        />
      )}
    </Card>
  );
}
