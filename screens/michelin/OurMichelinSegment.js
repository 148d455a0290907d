import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListContent } from '../../components/layout/ListContent.js';
import { Screen } from '../../components/layout/Screen.js';
import { SPACING } from '../../constants/theme.js';
import { rankVenues } from '../../domain/michelin/rankVenues.js';
import { matchesFilters, NO_FILTERS } from '../../domain/places/filterPlaces.js';
import { useVenues } from '../../hooks/useRecords.js';
import { PlaceFilterChips } from '../places/PlaceFilterChips.js';
import { PlacesHeader } from '../places/PlacesHeader.js';
import { NoMatches } from './NoMatches.js';
import { NoRatings } from './NoRatings.js';
import { RankedVenueCard } from './RankedVenueCard.js';
import { TopTenSheet } from './TopTenSheet.js';
import { TopVenueCard } from './TopVenueCard.js';

const getVenueId = (venue) => venue.venueId;
const getRowType = (_venue, index) => (index === 0 ? 'top' : 'ranked');

function renderVenue({ item: venue, index }) {
  return index === 0 ? (
    <TopVenueCard venue={venue} />
  ) : (
    <RankedVenueCard venue={venue} rank={index + 1} />
  );
}

export function OurMichelinSegment({ segment, onSegmentChange }) {
  const { t } = useTranslation('michelin');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isSharing, setIsSharing] = useState(false);
  const venues = useVenues();
  const rankedVenues = useMemo(() => rankVenues(venues), [venues]);
  const shownVenues = useMemo(
    () =>
      rankedVenues.filter(({ place, grade }) =>
        matchesFilters({ category: place.category, grade }, filters),
      ),
    [rankedVenues, filters],
  );
  const hasRatings = rankedVenues.length > 0;
  const shareAction = {
    icon: 'share-outline',
    label: t('share.title'),
    onPress: () => setIsSharing(true),
  };

  return (
    <Screen
      header={
        <PlacesHeader
          segment={segment}
          onSegmentChange={onSegmentChange}
          subtitle={
            hasRatings ? t('ours.count', { count: rankedVenues.length }) : t('ours.tagline')
          }
          actions={shownVenues.length > 0 ? [shareAction] : []}
        />
      }
    >
      {hasRatings && <PlaceFilterChips filters={filters} onChange={setFilters} />}
      <ListContent
        // A new filter starts at the top of its ranking.
        key={JSON.stringify(filters)}
        data={shownVenues}
        keyExtractor={getVenueId}
        getItemType={getRowType}
        renderItem={renderVenue}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          hasRatings ? <NoMatches onClearFilters={() => setFilters(NO_FILTERS)} /> : <NoRatings />
        }
      />
      {isSharing && (
        <TopTenSheet venues={shownVenues} filters={filters} onClose={() => setIsSharing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.xs },
});
