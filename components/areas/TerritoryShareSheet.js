import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { getArea } from '../../domain/areas/areaCatalog.js';
import { computeProgress, listLayerAreaCodes } from '../../domain/claims.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { useLayoutWidth } from '../../hooks/useLayoutWidth.js';
import { useClaims } from '../../hooks/useRecords.js';
import { Text } from '../base/Text.js';
import { ShareImageSheet } from '../sharing/ShareImageSheet.js';
import { AreaOutline } from './AreaOutline.js';
import { ClaimCount, formatPercent } from './ClaimProgress.js';
import { ON_PRIMARY_PALETTE, TerritoryMap } from './TerritoryMap.js';

const SEOUL_ASPECT_RATIO = 1.25;
const OUTLINE_SIZE_RATIO = 0.68;
const INSET_MAP_SIZE = 72;

function LayerCount({ layer, claims }) {
  const { t } = useTranslation('territory');
  const progress = computeProgress(claims, listLayerAreaCodes(layer));
  return (
    <View>
      <Text variant="small" color="onPrimary">
        {t(`layers.${layer}`)}
      </Text>
      <ClaimCount progress={progress} variant="heading" color="onPrimary" totalColor="onPrimary" />
      <Text variant="smallStrong" color={ON_PRIMARY_PALETTE.claimed}>
        {formatPercent(progress.ratio)}
      </Text>
    </View>
  );
}

function TerritoryPoster({ headline, dongCode }) {
  const { colors } = useTheme();
  const claims = useClaims();
  const formatDate = useFormatDate();
  const today = useToday();
  const [width, handleLayout] = useLayoutWidth();
  const insetLayer = dongCode && getArea(dongCode).isSeoul ? 'seoul' : 'korea';
  const mapProps = { claims, palette: ON_PRIMARY_PALETTE };

  return (
    <>
      <View>
        <Text variant="title" color="onPrimary" isCentered>
          {headline}
        </Text>
        <Text variant="caption" color="onPrimaryMuted" isCentered>
          {formatDate(today, 'full')}
        </Text>
      </View>
      <View onLayout={handleLayout} style={styles.illustration}>
        {width > 0 && dongCode && (
          <AreaOutline
            areaCode={dongCode}
            size={width * OUTLINE_SIZE_RATIO}
            color={ON_PRIMARY_PALETTE.claimed}
          />
        )}
        {width > 0 && !dongCode && (
          <TerritoryMap
            layer="seoul"
            width={width}
            height={width / SEOUL_ASPECT_RATIO}
            {...mapProps}
          />
        )}
      </View>
      <View style={[styles.counts, { backgroundColor: colors.onPrimaryTrack }]}>
        <LayerCount layer="seoul" claims={claims} />
        <LayerCount layer="korea" claims={claims} />
        <TerritoryMap
          layer={insetLayer}
          width={INSET_MAP_SIZE}
          height={INSET_MAP_SIZE}
          {...mapProps}
        />
      </View>
    </>
  );
}

/**
 * Shares the couple's counts under `headline`, illustrated by the outline of `dongCode` or else by
 * Seoul's shaded dongs. The image holds no place or note.
 */
export function TerritoryShareSheet({ headline, dongCode, onClose }) {
  const { t } = useTranslation('territory');
  return (
    <ShareImageSheet title={t('share.title')} subtitle={t('share.privacy')} onClose={onClose}>
      <TerritoryPoster headline={headline} dongCode={dongCode} />
    </ShareImageSheet>
  );
}

const styles = StyleSheet.create({
  illustration: { aspectRatio: SEOUL_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
});
