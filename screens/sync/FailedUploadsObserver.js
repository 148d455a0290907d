import { useTranslation } from 'react-i18next';
import { useAccountState } from '../../contexts/SessionContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { selectFailedCount } from '../../services/account/selectors.js';

/** Tells a screen reader that the failure banner has appeared, once for all mounted screens. */
export function FailedUploadsObserver() {
  const { t } = useTranslation('sync');
  const hasFailedEntries = useAccountState((state) => selectFailedCount(state) > 0);
  useAnnouncement(hasFailedEntries && t('refused'));

  return null;
}
