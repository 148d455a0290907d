import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { IconRow } from '../../components/layout/IconRow.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { DELETED_RETENTION_DAYS } from '../../constants/limits.js';
import { useSyncSummary } from '../../hooks/useSyncState.js';
import { SYNC_STATUS_TILES } from '../sync/syncStatusTiles.js';

/** Links to the sync status, Recently deleted and backups. */
export function RecordSettings() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { status, count } = useSyncSummary();

  return (
    <>
      <SectionHeader title={t('sections.records')} />
      <Card hasRows>
        <IconRow
          {...SYNC_STATUS_TILES[status]}
          title={t('sync:title')}
          subtitle={t(`sync:summary.${status}.title`, { count })}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <IconRow
          icon="trash"
          title={t('sync:recentlyDeleted.title')}
          subtitle={t('sync:recentlyDeleted.subtitle', { dayCount: DELETED_RETENTION_DAYS })}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <IconRow
          icon="archive"
          title={t('backup.title')}
          subtitle={t('backup.subtitle')}
          onPress={() => navigation.navigate('Backup')}
        />
      </Card>
    </>
  );
}
