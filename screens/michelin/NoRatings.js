import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/base/Badge.js';
import { Card } from '../../components/base/Card.js';
import { IconTile } from '../../components/base/IconTile.js';
import { EmptyState } from '../../components/layout/EmptyState.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { Skeleton } from '../../components/layout/Skeleton.js';
import { CategoryTile } from '../../components/places/CategoryTile.js';
import { StarRating } from '../../components/places/StarRating.js';
import { MAX_STARS } from '../../constants/limits.js';
import { SPACING } from '../../constants/theme.js';
import { listUnratedVenues } from '../../domain/michelin/rankVenues.js';
import { useFormatPlace } from '../../hooks/useFormatPlace.js';
import { useVenues } from '../../hooks/useRecords.js';
import { useIsDownloading } from '../../hooks/useSyncState.js';

const MAX_SUGGESTION_COUNT = 5;

function UnratedVisitRow({ place }) {
  const { t } = useTranslation('michelin');
  const navigation = useNavigation();
  const { formatPlaceSummary } = useFormatPlace();

  return (
    <ListRow
      leading={<CategoryTile category={place.category} />}
      title={place.name}
      subtitle={formatPlaceSummary(place)}
      trailing={<Badge icon="star" label={t('ours.empty.rate')} style={styles.badge} />}
      onPress={() => navigation.navigate('PlaceForm', { placeId: place.id, mode: 'edit' })}
    />
  );
}

function RatingInvitation() {
  const { t } = useTranslation('michelin');
  const navigation = useNavigation();
  const unratedVenues = listUnratedVenues(useVenues()).slice(0, MAX_SUGGESTION_COUNT);
  const hasVisits = unratedVenues.length > 0;
  const addAction = {
    icon: 'add',
    label: t('ours.empty.add'),
    onPress: () => navigation.navigate('PlaceForm'),
  };

  return (
    <>
      <EmptyState
        illustration={
          <View aria-hidden style={styles.illustration}>
            <IconTile icon="trophy" color="star" size={80} />
            <StarRating stars={MAX_STARS} size={24} />
          </View>
        }
        title={t('ours.empty.title')}
        message={t(hasVisits ? 'ours.empty.withVisits' : 'ours.empty.withoutVisits')}
        action={hasVisits ? undefined : addAction}
      />
      {hasVisits && (
        <Card hasRows>
          {unratedVenues.map(({ place }) => (
            <UnratedVisitRow key={place.id} place={place} />
          ))}
        </Card>
      )}
    </>
  );
}

/** Our Michelin before the first rating. It leads to rating a recent visit, or to logging one. */
export function NoRatings() {
  return (
    <View style={styles.container}>{useIsDownloading() ? <Skeleton /> : <RatingInvitation />}</View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.md },
  illustration: { alignItems: 'center', gap: SPACING.md },
  badge: { alignSelf: 'center' },
});
