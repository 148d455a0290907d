import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/base/Button.js';
import { Card } from '../../components/base/Card.js';
import { EmptyState } from '../../components/layout/EmptyState.js';
import { Header } from '../../components/layout/Header.js';
import { ListContent } from '../../components/layout/ListContent.js';
import { Screen } from '../../components/layout/Screen.js';
import { Skeleton } from '../../components/layout/Skeleton.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { DELETED_RETENTION_DAYS } from '../../constants/limits.js';
import { COLLECTIONS } from '../../constants/records.js';
import { SPACING } from '../../constants/theme.js';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { useAccount, useAccountState } from '../../contexts/SessionContext.js';
import { listRestorableRecords } from '../../domain/retention.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsDownloading } from '../../hooks/useSyncState.js';
import { selectRecordsById } from '../../services/account/selectors.js';
import { DocumentRow } from './DocumentRow.js';

function selectRecordsByCollection(state) {
  return Object.fromEntries(
    COLLECTIONS.map((collection) => [collection, selectRecordsById(state, collection)]),
  );
}

function useRestorableRecords() {
  const recordsByCollection = useAccountState(useShallow(selectRecordsByCollection));
  const [openedAtMs] = useState(Date.now);
  return useMemo(
    () => listRestorableRecords(recordsByCollection, openedAtMs),
    [recordsByCollection, openedAtMs],
  );
}

const DeletedRecordCard = memo(function DeletedRecordCard({ collection, record, daysLeft }) {
  const { t } = useTranslation('sync');
  const { restoreRecord } = useAccount();
  const showToast = useShowToast();

  const [restoreDeletedRecord] = useAsyncAction(async () => {
    await restoreRecord(collection, record.id);
    showToast({ message: t('recentlyDeleted.restored') });
  });

  return (
    <Card hasRows style={styles.card}>
      <DocumentRow
        collection={collection}
        document={record}
        detail={t('recentlyDeleted.daysLeft', { count: daysLeft })}
        renderTrailing={(title) => (
          <Button
            variant="secondary"
            isCompact
            label={t('recentlyDeleted.restore')}
            aria-label={t('recentlyDeleted.restoreNamed', { title })}
            onPress={restoreDeletedRecord}
          />
        )}
      />
      <RecordSyncStatus collection={collection} id={record.id} style={styles.syncStatus} />
    </Card>
  );
});

function NoDeletedRecords() {
  const { t } = useTranslation('sync');
  return useIsDownloading() ? (
    <Skeleton />
  ) : (
    <EmptyState
      icon="trash"
      title={t('recentlyDeleted.emptyTitle')}
      message={t('recentlyDeleted.emptyMessage', { dayCount: DELETED_RETENTION_DAYS })}
    />
  );
}

export function RecentlyDeletedScreen() {
  const { t } = useTranslation('sync');
  const restorableRecords = useRestorableRecords();
  const subtitle = t('recentlyDeleted.subtitle', { dayCount: DELETED_RETENTION_DAYS });

  return (
    <Screen header={<Header title={t('recentlyDeleted.title')} subtitle={subtitle} exit="back" />}>
      <ListContent
        data={restorableRecords}
        keyExtractor={({ collection, record }) => `${collection}/${record.id}`}
        renderItem={({ item }) => <DeletedRecordCard {...item} />}
        ListEmptyComponent={NoDeletedRecords}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  syncStatus: { marginBottom: SPACING.xs },
});
