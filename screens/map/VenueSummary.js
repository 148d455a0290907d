import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/base/Text.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { CategoryTile } from '../../components/places/CategoryTile.js';
import { GradeBadge } from '../../components/places/GradeBadge.js';
import { StarRating } from '../../components/places/StarRating.js';
import { Verdicts } from '../../components/places/Verdicts.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { useFormatPlace } from '../../hooks/useFormatPlace.js';

/** The upper part of a venue's card. `entry` is its Michelin entry, or null. */
export function VenueSummary({ venue: { place, visits, stars, grade }, entry }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const { formatPlaceArea } = useFormatPlace();
  const history =
    visits.length > 0
      ? t('card.visits', { count: visits.length, date: formatDate(place.visitedAt) })
      : t('card.wish');

  return (
    <>
      <ListRow
        leading={<CategoryTile category={place.category} />}
        title={place.name}
        subtitle={formatPlaceArea(place)}
        trailing={<GradeBadge grade={grade} />}
        hasChevron={!grade}
        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      >
        <View style={styles.history}>
          {!entry && <StarRating stars={stars} />}
          <Text variant="small" color="muted">
            {history}
          </Text>
        </View>
      </ListRow>
      <RecordSyncStatus collection="places" id={place.id} />
      {entry && <Verdicts stars={stars} michelinId={entry.id} />}
    </>
  );
}

const styles = StyleSheet.create({
  history: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginTop: 2,
  },
});
