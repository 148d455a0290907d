import { useTranslation } from 'react-i18next';
import { Text } from '../../components/base/Text.js';
import { getClaimEffect } from '../../domain/places/placeClaims.js';
import { useClaims } from '../../hooks/useRecords.js';

/** Says what a place with `status` does to the territory in `area`, a `{ dongCode, regionCode }`. */
export function ClaimHint({ area, status }) {
  const { t } = useTranslation('placeForm');
  const claims = useClaims();
  const effect = getClaimEffect(claims, area);

  if (effect === 'newDong' || effect === 'newRegion') {
    return (
      <Text variant="captionStrong" color="link">
        {t(`claim.${effect}.${status}`)}
      </Text>
    );
  }
  return (
    <Text variant="caption" color="muted">
      {t(`claim.${effect}`)}
    </Text>
  );
}
