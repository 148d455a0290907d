import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAreaVisits } from '../../hooks/useAreaVisits.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { Text } from '../base/Text.js';
import { AreaTile } from './AreaOutline.js';
import { AreaStatusBadge } from './AreaStatusBadge.js';

/** An area's outline beside its status and its first visit. */
export function AreaSummary({ areaCode }) {
  const { t } = useTranslation('territory');
  const formatDate = useFormatDate();
  const { visitCount, firstVisit } = useAreaVisits(areaCode);

  return (
    <View style={styles.summary}>
      <AreaTile areaCode={areaCode} size={92} color={firstVisit ? 'claimed' : 'borderStrong'} />
      <View style={styles.texts}>
        <AreaStatusBadge areaCode={areaCode} visitCount={visitCount} style={styles.badge} />
        {firstVisit && (
          <Text variant="bodyStrong">
            {t('firstVisit', { date: formatDate(firstVisit.visitedAt, 'full') })}
          </Text>
        )}
        <Text variant="caption" color="muted" numberOfLines={3}>
          {firstVisit ? firstVisit.name : t('area.unclaimedHint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: 2 },
  badge: { marginBottom: SPACING.xs },
});
