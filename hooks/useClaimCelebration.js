import { useTranslation } from 'react-i18next';
import { ClaimCelebration } from '../components/areas/ClaimCelebration.js';
import { useLanguage } from '../contexts/LanguageContext.js';
import { useShowDialog, useShowToast } from '../contexts/OverlayContext.js';
import { formatAreaName } from '../domain/areas/areaLabels.js';
import { findNewClaim } from '../domain/claims.js';
import { useHaptics } from './useHaptics.js';

/**
 * Returns `celebrateClaim({ place, previousClaims, isQuiet })`, which celebrates if the saved `place`
 * claimed an area that `previousClaims` lacks, and returns whether it did. Only a local save calls
 * it, so downloaded records are never celebrated. `isQuiet` shows a toast instead of the dialog.
 */
export function useClaimCelebration() {
  const { t } = useTranslation('territory');
  const language = useLanguage();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const { playSuccess } = useHaptics();

  return function celebrateClaim({ place, previousClaims, isQuiet }) {
    const newClaim = findNewClaim(place, previousClaims);
    if (!newClaim) {
      return false;
    }
    playSuccess();
    if (isQuiet) {
      const name = formatAreaName(newClaim.dongCode, language);
      showToast({ icon: 'flag', message: t('celebration.title', { name }) });
    } else {
      showDialog(ClaimCelebration, { ...newClaim, placeId: place.id });
    }
    return true;
  };
}
