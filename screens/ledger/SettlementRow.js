import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { IconTile } from '../../components/base/IconTile.js';
import { Notice } from '../../components/base/Notice.js';
import { Text } from '../../components/base/Text.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { SPACING } from '../../constants/theme.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { findPossibleDuplicates } from '../../domain/ledger/settlements.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDebtLabels } from '../../hooks/useBalance.js';
import { useCouple } from '../../hooks/useCouple.js';
import { useDeleteRecord } from '../../hooks/useDeleteRecord.js';
import { useRecords } from '../../hooks/useRecords.js';
import { ROW_ICON_SIZE, ROW_TEXT_INSET } from './rowLayout.js';

function DuplicateNotice({ settlementId, onUndo }) {
  const { t } = useTranslation('ledger');
  const { updateRecord } = useAccount();
  const { memberIds } = useCouple().couple;
  const settlements = useRecords('settlements');
  const earlierId = useMemo(
    () => findPossibleDuplicates(settlements, memberIds).get(settlementId),
    [settlements, memberIds, settlementId],
  );
  const [keepBoth] = useAsyncAction(() =>
    updateRecord('settlements', settlementId, { previousSettlementId: earlierId }),
  );

  if (!earlierId) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Notice icon="copy" message={t('settlement.possibleDuplicate')}>
        <View style={styles.actions}>
          <Button
            variant="text"
            isCompact
            label={t('settlement.keepBoth')}
            onPress={keepBoth}
            style={styles.action}
          />
          <Button
            isCompact
            label={t('common:actions.undo')}
            onPress={onUndo}
            style={styles.action}
          />
        </View>
      </Notice>
    </View>
  );
}

export function SettlementRow({ settlement }) {
  const { t } = useTranslation('ledger');
  const requestDelete = useDeleteRecord('settlements');
  const { id, fromUser, toUser, amountKrw } = settlement;
  const labels = useDebtLabels({ debtorId: fromUser, creditorId: toUser, amountKrw });

  const requestUndo = () =>
    requestDelete(id, {
      icon: 'arrow-undo',
      title: t('settlement.undoTitle'),
      message: t('settlement.undoMessage', labels),
      confirmLabel: t('settlement.undo'),
      deletedMessage: t('settlement.undone'),
    });

  return (
    <View>
      <ListRow
        leading={<IconTile icon="swap-horizontal" color="success" size={ROW_ICON_SIZE} />}
        title={t('settlement.title')}
        subtitle={t('settlement.direction', labels)}
        trailing={
          <View style={styles.amounts}>
            <Text variant="itemTitle" color="success" isTabular>
              {labels.amount}
            </Text>
            <Text variant="caption" color="link">
              {t('common:actions.undo')}
            </Text>
          </View>
        }
        onPress={requestUndo}
      />
      <RecordSyncStatus collection="settlements" id={id} style={styles.syncStatus} />
      <DuplicateNotice settlementId={id} onUndo={requestUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end' },
  syncStatus: { marginLeft: ROW_TEXT_INSET },
  notice: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
