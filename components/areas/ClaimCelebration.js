import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { listDongCodes, listRegionCodes } from '../../domain/areas/areaCatalog.js';
import { formatAreaName } from '../../domain/areas/areaLabels.js';
import { computeProgress } from '../../domain/claims.js';
import { useClaims } from '../../hooks/useRecords.js';
import { useShowOnMap } from '../../hooks/useShowOnMap.js';
import { Button } from '../base/Button.js';
import { Text } from '../base/Text.js';
import { PlaceMissionProgress } from '../missions/PlaceMissionProgress.js';
import { Confetti } from '../overlays/Confetti.js';
import { Dialog } from '../overlays/Dialog.js';
import { AreaOutline } from './AreaOutline.js';
import { ClaimCount } from './ClaimProgress.js';
import { TerritoryShareSheet } from './TerritoryShareSheet.js';

function NewRegionRow({ regionCode }) {
  const { t } = useTranslation('territory');
  const styles = useStyles();
  const name = formatAreaName(regionCode, useLanguage());
  const progress = computeProgress(useClaims(), listRegionCodes());

  return (
    <View style={styles.regionRow}>
      <AreaOutline areaCode={regionCode} size={28} />
      <Text variant="captionStrong" style={styles.flexible}>
        {t('celebration.newRegion', { name })}
      </Text>
      <ClaimCount progress={progress} variant="bodyStrong" />
    </View>
  );
}

/** The dialog for the visit `placeId`, which claimed `dongCode` and, if `isNewRegion`, its region. */
export function ClaimCelebration({ placeId, dongCode, regionCode, isNewRegion, onClose }) {
  const { t } = useTranslation('territory');
  const styles = useStyles();
  const language = useLanguage();
  const showOnMap = useShowOnMap();
  const [isSharing, setIsSharing] = useState(false);
  const { claimedCount } = computeProgress(useClaims(), listDongCodes(regionCode));
  const title = t('celebration.title', { name: formatAreaName(dongCode, language) });

  function showDong() {
    onClose();
    showOnMap({ areaCode: dongCode });
  }

  if (isSharing) {
    return (
      <TerritoryShareSheet
        headline={title}
        dongCode={dongCode}
        onClose={() => setIsSharing(false)}
      />
    );
  }
  return (
    <Dialog
      illustration={
        <Confetti>
          <AreaOutline areaCode={dongCode} size={128} />
        </Confetti>
      }
      title={title}
      message={t('celebration.dongCount', {
        count: claimedCount,
        ordinal: true,
        region: formatAreaName(regionCode, language),
      })}
      onClose={onClose}
      actions={
        <>
          <Button label={t('showOnMap')} onPress={showDong} />
          <View style={styles.secondaryActions}>
            <Button
              variant="secondary"
              isCompact
              icon="share-outline"
              label={t('common:actions.share')}
              onPress={() => setIsSharing(true)}
              style={styles.flexible}
            />
            <Button
              variant="secondary"
              isCompact
              label={t('common:actions.done')}
              onPress={onClose}
              style={styles.flexible}
            />
          </View>
        </>
      }
    >
      {isNewRegion && <NewRegionRow regionCode={regionCode} />}
      <PlaceMissionProgress placeId={placeId} />
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  regionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
  secondaryActions: { flexDirection: 'row', gap: SPACING.sm },
  flexible: { flex: 1 },
}));
