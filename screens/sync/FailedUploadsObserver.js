import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useAccountState } from '../../contexts/SessionContext.js';
import { selectFailedCount } from '../../services/account/selectors.js';

/** Tells a screen reader that the failure banner has appeared, once for all mounted screens. */
export function FailedUploadsObserver() {
  const { t } = useTranslation('sync');
  const hasFailedEntries = useAccountState((state) => selectFailedCount(state) > 0);

  useEffect(() => {
    if (hasFailedEntries) {
      AccessibilityInfo.announceForAccessibility(t('refused'));
    }
  }, [hasFailedEntries, t]);

  return null;
}
