import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { IconRow } from '../../components/layout/IconRow.js';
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
      <IconRow
        icon="folder-open"
        title={t('restore.choose')}
        subtitle={t(isReading ? 'restore.reading' : 'restore.hint')}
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
