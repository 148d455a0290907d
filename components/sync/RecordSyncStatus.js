import { useTranslation } from 'react-i18next';
import { useAccountState } from '../../contexts/SessionContext.js';
import { selectIsOffline, selectRecordPath } from '../../services/account/selectors.js';
import { Badge } from '../base/Badge.js';
import { FailedEntryNotice } from './FailedEntryNotice.js';

/** An ordinary upload ends within moments, and marking it would make the row jump twice. */
function selectMarkedEntry(state, path) {
  const entry = state.outbox.get(path);
  const isMarked = entry?.status === 'failed' || state.isUploadSlow || selectIsOffline(state);
  return isMarked ? entry : undefined;
}

/** Marks a record that is waiting or was refused. Render it beside the row's button, not inside. */
export function RecordSyncStatus({ collection, id, style }) {
  const { t } = useTranslation('sync');
  const path = useAccountState((state) => selectRecordPath(state, collection, id));
  const entry = useAccountState((state) => selectMarkedEntry(state, path));

  if (!entry) {
    return null;
  }
  return entry.status === 'failed' ? (
    <FailedEntryNotice path={path} entry={entry} style={style} />
  ) : (
    <Badge icon="cloud-upload-outline" label={t('pending')} tone="neutral" style={style} />
  );
}
