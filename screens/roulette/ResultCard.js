import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AreaTile } from '../../components/areas/AreaOutline.js';
import { AreaStatusBadge } from '../../components/areas/AreaStatusBadge.js';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { getArea, listDongCodes } from '../../domain/areas/areaCatalog.js';
import { formatAreaName, formatAreaParents } from '../../domain/areas/areaLabels.js';
import { computeProgress } from '../../domain/claims.js';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow.js';
import { useClaims } from '../../hooks/useRecords.js';
import { useShowOnMap } from '../../hooks/useShowOnMap.js';
import { CountryLocator } from './CountryLocator.js';

// On a narrow phone the small size keeps a long name on one line.
const TILE_SIZES = { small: 64, large: 84 };
/** The height of the part of the card that names the result, at the default font size. */
export const RESULT_SUMMARY_HEIGHT = TILE_SIZES.large + 2 * SPACING.lg;

/** The drawn dong: its outline, its name, whether it is claimed and where in Korea it lies. */
export function ResultCard({ dongCode, onLayout }) {
  const { t } = useTranslation('roulette');
  const styles = useStyles();
  const language = useLanguage();
  const claims = useClaims();
  const showOnMap = useShowOnMap();
  const tileSize = TILE_SIZES[useIsNarrowWindow() ? 'small' : 'large'];
  const { regionCode } = getArea(dongCode);
  const { claimedCount } = computeProgress(claims, listDongCodes(regionCode));

  return (
    <Card testID="roulette-result" onLayout={onLayout} style={styles.card}>
      <View style={styles.summary}>
        <AreaTile areaCode={dongCode} size={tileSize} />
        <View style={styles.names}>
          <Text role="heading" variant="heading">
            {formatAreaName(dongCode, language)}
          </Text>
          <Text variant="caption" color="muted">
            {formatAreaParents(dongCode, language)}
          </Text>
          <AreaStatusBadge
            areaCode={dongCode}
            visitCount={claims.get(dongCode)?.visitCount ?? 0}
            style={styles.badge}
          />
        </View>
      </View>
      <ListRow
        leading={<CountryLocator dongCode={dongCode} size={tileSize} />}
        title={t('territory:showOnMap')}
        titleColor="link"
        subtitle={t(claimedCount === 0 ? 'result.newRegion' : 'result.regionProgress', {
          count: claimedCount,
          region: formatAreaName(regionCode, language),
        })}
        hasChevron
        onPress={() => showOnMap({ areaCode: dongCode })}
        style={styles.location}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md, paddingBottom: SPACING.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  names: { flex: 1 },
  badge: { marginTop: 6 },
  location: { gap: SPACING.lg, borderTopWidth: 1, borderTopColor: colors.border },
}));
