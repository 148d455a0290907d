import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListContent } from '../../components/layout/ListContent.js';
import { Screen } from '../../components/layout/Screen.js';
import { SPACING } from '../../constants/theme.js';
import { rankVenues } from '../../domain/michelin/rankVenues.js';
import { matchesFilters, NO_FILTERS } from '../../domain/places/filterPlaces.js';
import { useVenues } from '../../hooks/useRecords.js';
import { useScrollReset } from '../../hooks/useScrollReset.js';
import { NoMatches } from '../places/NoMatches.js';
import { PlaceFilterChips } from '../places/PlaceFilterChips.js';
import { PlacesHeader } from '../places/PlacesHeader.js';
import { NoRatings } from './NoRatings.js';
import { RankedVenueCard } from './RankedVenueCard.js';
import { TopTenSheet } from './TopTenSheet.js';
import { TopVenueCard } from './TopVenueCard.js';

const FIRST_ROW_RANK = 2;

const getVenueId = (venue) => venue.venueId;

function renderVenue({ item: venue, index }) {
  return <RankedVenueCard venue={venue} rank={FIRST_ROW_RANK + index} />;
}

/** The number one is a header, since FlashList keeps a stale cell when a row changes its type. */
function RankingHeader({ topVenue, hasRatings, onClearFilters }) {
  if (topVenue) {
    return <TopVenueCard venue={topVenue} />;
  }
  return hasRatings ? <NoMatches onClearFilters={onClearFilters} /> : <NoRatings />;
}

export function OurMichelinSegment({ segment, onSegmentChange }) {
  const { t } = useTranslation('michelin');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isSharing, setIsSharing] = useState(false);
  const listRef = useScrollReset(filters);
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
        ref={listRef}
        data={shownVenues.slice(1)}
        keyExtractor={getVenueId}
        renderItem={renderVenue}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <RankingHeader
            topVenue={shownVenues[0]}
            hasRatings={hasRatings}
            onClearFilters={() => setFilters(NO_FILTERS)}
          />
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
