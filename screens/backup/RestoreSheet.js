import { groupBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { IconTile } from '../../components/base/IconTile.js';
import { Notice } from '../../components/base/Notice.js';
import { Text } from '../../components/base/Text.js';
import { SwitchRow } from '../../components/forms/SwitchRow.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { COLLECTION_TILES } from '../../constants/collectionTiles.js';
import { SIZES } from '../../constants/theme.js';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCouple, useMember } from '../../hooks/useCouple.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { toCalendarDate } from '../../utils/calendarDate.js';

const ICON_SIZE = 32;

function CollectionChanges({ collection, writes }) {
  const { t } = useTranslation('backup');
  const newCount = writes.filter(({ isNew }) => isNew).length;
  const updatedCount = writes.length - newCount;

  return (
    <ListRow
      accessible
      leading={<IconTile {...COLLECTION_TILES[collection]} size={ICON_SIZE} />}
      title={t(`collections.${collection}`)}
      subtitle={updatedCount > 0 && t('preview.updated', { count: updatedCount })}
      trailing={
        newCount > 0 && (
          <Text variant="bodyStrong" color="success" isTabular>
            {t('preview.added', { count: newCount })}
          </Text>
        )
      }
      style={{ minHeight: SIZES.touchTarget }}
    />
  );
}

/** Shows what restoring `backup` would add and skip, and restores it on confirmation. */
export function RestoreSheet({ backup, onClose }) {
  const { t } = useTranslation('backup');
  const { previewRestore, restoreBackup, updateStartDate } = useAccount();
  const { couple, partnerId } = useCouple();
  const { nickname: partnerName } = useMember(partnerId);
  const formatDate = useFormatDate();
  const showToast = useShowToast();
  const [{ writes, skipCounts }] = useState(() => previewRestore(backup));
  const [shouldRestoreStartDate, setShouldRestoreStartDate] = useState(false);
  const hasChanges = writes.length > 0 || shouldRestoreStartDate;
  const writesByCollection = groupBy(writes, ({ collection }) => collection);

  const [confirmRestore, isRestoring] = useAsyncAction(async () => {
    await restoreBackup(backup);
    if (shouldRestoreStartDate) {
      await updateStartDate(backup.startDate);
    }
    onClose();
    showToast({ message: t('preview.done') });
  });

  return (
    <Sheet
      title={t(hasChanges ? 'preview.title' : 'preview.nothingTitle')}
      subtitle={t('preview.exportedOn', {
        date: formatDate(toCalendarDate(backup.exportedAt), 'full'),
      })}
      onClose={onClose}
      footer={
        hasChanges ? (
          <Button label={t('preview.confirm')} isLoading={isRestoring} onPress={confirmRestore} />
        ) : (
          <Button variant="secondary" label={t('common:actions.done')} onPress={onClose} />
        )
      }
    >
      {Object.entries(skipCounts).map(([reason, count]) => (
        <Notice key={reason} message={t(`skipped.${reason}`, { count })} />
      ))}
      {partnerId && writes.length > 0 && (
        <Notice icon="people" message={t('preview.shared', { name: partnerName })} />
      )}
      <View>
        {Object.entries(writesByCollection).map(([collection, collectionWrites]) => (
          <CollectionChanges key={collection} collection={collection} writes={collectionWrites} />
        ))}
        {backup.startDate !== couple.startDate && (
          <SwitchRow
            leading={<IconTile icon="heart" color="accent" size={ICON_SIZE} />}
            title={t('preview.startDate')}
            subtitle={formatDate(backup.startDate, 'full')}
            value={shouldRestoreStartDate}
            onChange={setShouldRestoreStartDate}
          />
        )}
      </View>
    </Sheet>
  );
}
