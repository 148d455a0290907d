import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { Icon } from '../../components/base/Icon.js';
import { Header } from '../../components/layout/Header.js';
import { IconRow } from '../../components/layout/IconRow.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { Skeleton } from '../../components/layout/Skeleton.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useIsDownloading } from '../../hooks/useSyncState.js';
import { ExportCard } from './ExportCard.js';
import { RestoreCard } from './RestoreCard.js';
import { useExportFile } from './useExportFile.js';

function SpreadsheetRow({ collection }) {
  const { t } = useTranslation('backup');
  const recordCount = useRecords(collection).length;
  const [exportFile] = useExportFile(collection);

  return (
    <IconRow
      icon="grid"
      color="success"
      title={t(`spreadsheets.${collection}`)}
      subtitle={t('spreadsheets.rows', { count: recordCount })}
      trailing={<Icon name="share-outline" color="link" />}
      disabled={recordCount === 0}
      onPress={exportFile}
    />
  );
}

function BackupSections() {
  const { t } = useTranslation('backup');
  return (
    <>
      <ExportCard />
      <RestoreCard />
      <SectionHeader title={t('spreadsheets.title')} />
      <Card hasRows>
        <SpreadsheetRow collection="places" />
        <SpreadsheetRow collection="expenses" />
      </Card>
    </>
  );
}

export function BackupScreen() {
  const { t } = useTranslation('backup');
  const isDownloading = useIsDownloading();

  return (
    <Screen header={<Header exit="back" title={t('title')} />}>
      {/* An export during the first download would be incomplete. */}
      <ScrollContent>{isDownloading ? <Skeleton /> : <BackupSections />}</ScrollContent>
    </Screen>
  );
}
