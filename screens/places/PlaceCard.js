import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { CategoryTile } from '../../components/places/CategoryTile.js';
import { DistinctionBadge } from '../../components/places/DistinctionBadge.js';
import { GradeBadge } from '../../components/places/GradeBadge.js';
import { StarRating } from '../../components/places/StarRating.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { SPACING } from '../../constants/theme.js';
import { findMichelinEntry } from '../../domain/michelin/michelinEntries.js';
import { useFormatPlace } from '../../hooks/useFormatPlace.js';
import { usePlaceHighlights } from './usePlaceHighlights.js';

const TILE_SIZE = 46;
const CARD_PADDING = 14;

function PlaceHighlights({ place }) {
  const { t } = useTranslation('places');
  const { isNewDong, visitNumber } = usePlaceHighlights(place);
  const entry = findMichelinEntry(place.michelinId);

  return (
    <View style={styles.highlights}>
      {place.status === 'visited' && <StarRating stars={place.stars} />}
      {entry && <DistinctionBadge distinction={entry.distinction} size={14} showsLabel={false} />}
      {isNewDong && (
        <Text variant="smallStrong" color="link">
          {t(`newDong.${place.status}`)}
        </Text>
      )}
      {visitNumber > 1 && (
        <Text variant="small" color="muted">
          {t('visitNumber', { count: visitNumber, ordinal: true })}
        </Text>
      )}
    </View>
  );
}

/** A row of the Visited or Wishlist segment. `isUnderMonth` omits the year, which its heading has. */
export const PlaceCard = memo(function PlaceCard({ place, isUnderMonth }) {
  const navigation = useNavigation();
  const { formatPlaceSummary } = useFormatPlace();
  const isWish = place.status === 'wish';

  return (
    <Card style={styles.card}>
      <ListRow
        testID="place-row"
        leading={<CategoryTile category={place.category} size={TILE_SIZE} />}
        title={place.name}
        subtitle={formatPlaceSummary(place, isUnderMonth ? 'monthDay' : undefined)}
        trailing={!isWish && <GradeBadge grade={place.grade} />}
        hasChevron={isWish}
        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
        style={styles.row}
      >
        <PlaceHighlights place={place} />
      </ListRow>
      <RecordSyncStatus collection="places" id={place.id} style={styles.syncStatus} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 10, padding: 0 },
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md },
  highlights: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: 2,
  },
  syncStatus: {
    marginTop: -SPACING.xs,
    marginRight: CARD_PADDING,
    marginBottom: SPACING.md,
    marginLeft: CARD_PADDING + TILE_SIZE + SPACING.md,
  },
});
