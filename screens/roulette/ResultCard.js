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
import { useClaims } from '../../hooks/useRecords.js';
import { useShowOnMap } from '../../hooks/useShowOnMap.js';
import { CountryLocator } from './CountryLocator.js';

const TILE_SIZE = 84;
/** The height of the part of the card that names the result. */
export const RESULT_SUMMARY_HEIGHT = TILE_SIZE + 2 * SPACING.lg;

/** The drawn dong: its outline, its name, whether it is claimed and where in Korea it lies. */
export function ResultCard({ dongCode, onLayout }) {
  const { t } = useTranslation('roulette');
  const styles = useStyles();
  const language = useLanguage();
  const claims = useClaims();
  const showOnMap = useShowOnMap();
  const { regionCode } = getArea(dongCode);
  const { claimedCount } = computeProgress(claims, listDongCodes(regionCode));

  return (
    <Card testID="roulette-result" onLayout={onLayout} style={styles.card}>
      <View style={styles.summary}>
        <AreaTile areaCode={dongCode} size={TILE_SIZE} />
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
        leading={<CountryLocator dongCode={dongCode} size={TILE_SIZE} />}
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
