import { partition } from 'es-toolkit/array';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { IconTile } from '../../components/base/IconTile.js';
import { EmptyState } from '../../components/layout/EmptyState.js';
import { Header } from '../../components/layout/Header.js';
import { IconRow } from '../../components/layout/IconRow.js';
import { ListContent } from '../../components/layout/ListContent.js';
import { Screen } from '../../components/layout/Screen.js';
import { FailedEntryNotice } from '../../components/sync/FailedEntryNotice.js';
import { SPACING } from '../../constants/theme.js';
import { useAccountState } from '../../contexts/SessionContext.js';
import { parseDocumentPath } from '../../domain/documentPaths.js';
import { useSyncSummary } from '../../hooks/useSyncState.js';
import { DocumentRow } from './DocumentRow.js';
import { SYNC_STATUS_TILES } from './syncStatusTiles.js';

const EXPLANATION_ICONS = { local: 'phone-portrait', conflict: 'people' };

function SummaryCard() {
  const { t } = useTranslation('sync');
  const { status, count } = useSyncSummary();
  return (
    <Card style={[styles.card, styles.summary]}>
      <EmptyState
        illustration={<IconTile {...SYNC_STATUS_TILES[status]} size={64} />}
        title={t(`summary.${status}.title`, { count })}
        message={t(`summary.${status}.message`)}
      />
    </Card>
  );
}

function ExplanationCard() {
  const { t } = useTranslation('sync');
  return (
    <Card hasRows>
      {Object.entries(EXPLANATION_ICONS).map(([topic, icon]) => (
        <IconRow
          key={topic}
          icon={icon}
          title={t(`explanations.${topic}.title`)}
          subtitle={t(`explanations.${topic}.message`)}
        />
      ))}
    </Card>
  );
}

const UnsentEntryCard = memo(function UnsentEntryCard({ path, entry }) {
  const { t } = useTranslation('sync');
  const { document, status } = entry;
  const details = [document.deleted && t('deleted'), status === 'pending' && t('pending')];

  return (
    <Card hasRows style={styles.card}>
      <DocumentRow
        collection={parseDocumentPath(path).collection}
        document={document}
        detail={details.filter(Boolean).join(' · ')}
      />
      {status === 'failed' && <FailedEntryNotice path={path} entry={entry} style={styles.notice} />}
    </Card>
  );
});

export function SyncStatusScreen() {
  const { t } = useTranslation('sync');
  const outbox = useAccountState((state) => state.outbox);
  const failedThenPending = useMemo(
    () => partition([...outbox], ([, entry]) => entry.status === 'failed').flat(),
    [outbox],
  );

  return (
    <Screen header={<Header title={t('title')} exit="back" />}>
      <ListContent
        data={failedThenPending}
        keyExtractor={([path]) => path}
        renderItem={({ item: [path, entry] }) => <UnsentEntryCard path={path} entry={entry} />}
        ListHeaderComponent={SummaryCard}
        ListEmptyComponent={ExplanationCard}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  summary: { padding: 0 },
  notice: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
