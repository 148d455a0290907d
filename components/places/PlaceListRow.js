import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatPlace } from '../../hooks/useFormatPlace.js';
import { Badge } from '../base/Badge.js';
import { ListRow } from '../layout/ListRow.js';
import { RecordSyncStatus } from '../sync/RecordSyncStatus.js';
import { CategoryTile } from './CategoryTile.js';
import { GradeBadge } from './GradeBadge.js';
import { StarRating } from './StarRating.js';

/** A visit or a wish as a row of a Card or a Sheet, with its sync status. */
export function PlaceListRow({ place, onPress }) {
  const { t } = useTranslation('places');
  const { formatPlaceSummary } = useFormatPlace();
  const isWish = place.status === 'wish';

  return (
    <View>
      <ListRow
        leading={<CategoryTile category={place.category} />}
        title={place.name}
        subtitle={formatPlaceSummary(place)}
        trailing={!isWish && <GradeBadge grade={place.grade} />}
        onPress={onPress}
        style={styles.row}
      >
        {isWish ? (
          <Badge icon="bookmark" label={t('statuses.wish')} style={styles.badge} />
        ) : (
          <StarRating stars={place.stars} size={12} />
        )}
      </ListRow>
      <RecordSyncStatus collection="places" id={place.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  badge: { marginTop: SPACING.xs },
});
