import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { computeProgress, listLayerAreaCodes } from '../../domain/claims.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { useLayoutWidth } from '../../hooks/useLayoutWidth.js';
import { useClaims } from '../../hooks/useRecords.js';
import { Text } from '../base/Text.js';
import { ShareImageSheet } from '../sharing/ShareImageSheet.js';
import { ClaimCount, formatPercent } from './ClaimProgress.js';
import { ON_PRIMARY_PALETTE, TerritoryMap } from './TerritoryMap.js';

const SEOUL_ASPECT_RATIO = 1.25;
const KOREA_MAP_SIZE = 72;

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

function TerritoryPoster({ headline }) {
  const { colors } = useTheme();
  const claims = useClaims();
  const formatDate = useFormatDate();
  const today = useToday();
  const [width, handleLayout] = useLayoutWidth();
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
      <View onLayout={handleLayout} style={styles.seoulMap}>
        {width > 0 && (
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
        <TerritoryMap layer="korea" width={KOREA_MAP_SIZE} height={KOREA_MAP_SIZE} {...mapProps} />
      </View>
    </>
  );
}

/** Shares the shaded areas and their counts under `headline`. The image holds no place or note. */
export function TerritoryShareSheet({ headline, onClose }) {
  const { t } = useTranslation('territory');
  return (
    <ShareImageSheet title={t('share.title')} subtitle={t('share.privacy')} onClose={onClose}>
      <TerritoryPoster headline={headline} />
    </ShareImageSheet>
  );
}

const styles = StyleSheet.create({
  seoulMap: { aspectRatio: SEOUL_ASPECT_RATIO },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
});
