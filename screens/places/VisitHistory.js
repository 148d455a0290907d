import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Icon } from '../../components/base/Icon.js';
import { Text } from '../../components/base/Text.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { PagedRows } from '../../components/layout/PagedRows.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { GradeBadge } from '../../components/places/GradeBadge.js';
import { StarRating } from '../../components/places/StarRating.js';
import { RADII } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { listVenueRecords } from '../../domain/places/placeList.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { usePlaceHighlights } from './usePlaceHighlights.js';

const INITIAL_ROW_COUNT = 5;

function HistoryRow({ place, isSelected, onPress }) {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const formatDate = useFormatDate();
  const { visitNumber } = usePlaceHighlights(place);
  const isVisit = place.status === 'visited';
  const markerColor = isSelected ? 'onPrimary' : 'link';

  return (
    <ListRow
      leading={
        <View style={[styles.marker, isSelected && styles.selectedMarker]}>
          {isVisit ? (
            <Text variant="captionStrong" color={markerColor} isTabular>
              {visitNumber}
            </Text>
          ) : (
            <Icon name="bookmark" size={14} color={markerColor} />
          )}
        </View>
      }
      title={isVisit ? formatDate(place.visitedAt, 'full') : t('history.wish')}
      trailing={isVisit && <GradeBadge grade={place.grade} />}
      onPress={isSelected ? undefined : onPress}
    >
      {isVisit && <StarRating stars={place.stars} size={12} />}
      {place.note !== '' && (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {place.note}
        </Text>
      )}
    </ListRow>
  );
}

/** Lists the records of `venue`, unless the selected one is its only record. */
export function VisitHistory({ venue, selectedId, onSelect }) {
  const { t } = useTranslation('places');
  const places = listVenueRecords(venue);

  if (places.length === 1) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('history.title')}
        detail={t('history.visitCount', { count: venue.visits.length })}
      />
      <Card hasRows>
        <PagedRows
          items={places}
          initialCount={INITIAL_ROW_COUNT}
          renderItem={(place) => (
            <HistoryRow
              key={place.id}
              place={place}
              isSelected={place.id === selectedId}
              onPress={() => onSelect(place.id)}
            />
          )}
        />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.tint,
  },
  selectedMarker: { backgroundColor: colors.primary },
}));
