import { useTranslation } from 'react-i18next';
import { useAccountState } from '../../contexts/SessionContext.js';
import { selectSyncStatus } from '../../services/account/selectors.js';
import { Badge } from '../base/Badge.js';

/** Marks an unsent record. Render it beside the row's button, not inside it. */
export function RecordSyncStatus({ collection, id, style }) {
  const { t } = useTranslation('sync');
  const status = useAccountState((state) => selectSyncStatus(state, collection, id));

  if (status === 'synced') {
    return null;
  }
  const tone = status === 'failed' ? 'accent' : 'neutral';
  return <Badge icon="cloud-upload-outline" label={t(status)} tone={tone} style={style} />;
}
