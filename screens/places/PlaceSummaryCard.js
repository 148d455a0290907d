import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/base/Badge.js';
import { Button } from '../../components/base/Button.js';
import { Text } from '../../components/base/Text.js';
import { CategoryTile } from '../../components/places/CategoryTile.js';
import { DirectionsButton } from '../../components/places/DirectionsButton.js';
import { GradeBadge } from '../../components/places/GradeBadge.js';
import { PlaceMapCard } from '../../components/places/PlaceMapCard.js';
import { Verdicts } from '../../components/places/Verdicts.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { SPACING } from '../../constants/theme.js';
import { useFormatPlace } from '../../hooks/useFormatPlace.js';
import { useShowOnMap } from '../../hooks/useShowOnMap.js';
import { usePlaceHighlights } from './usePlaceHighlights.js';

const MAP_HEIGHT = 150;

function HighlightBadge({ place }) {
  const { t } = useTranslation('places');
  const { isNewDong, visitNumber } = usePlaceHighlights(place);

  if (isNewDong) {
    const labelKey = place.status === 'wish' ? 'newDong.wish' : 'detail.claimedDong';
    return <Badge icon="flag" label={t(labelKey)} style={styles.badge} />;
  }
  if (visitNumber > 1) {
    const label = t('visitNumber', { count: visitNumber, ordinal: true });
    return <Badge icon="heart" tone="accent" label={label} style={styles.badge} />;
  }
  return null;
}

export function PlaceSummaryCard({ place, venue }) {
  const { t } = useTranslation('places');
  const { formatPlaceArea } = useFormatPlace();
  const showOnMap = useShowOnMap();
  const isVisit = place.status === 'visited';

  return (
    <PlaceMapCard place={place} mapHeight={MAP_HEIGHT} contentStyle={styles.content}>
      <View style={styles.titleRow}>
        <CategoryTile category={place.category} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {place.name}
          </Text>
          <Text variant="caption" color="muted">
            {`${t(`common:categories.${place.category}`)} · ${formatPlaceArea(place)}`}
          </Text>
          <HighlightBadge place={place} />
        </View>
        {isVisit && <GradeBadge grade={place.grade} />}
      </View>
      <RecordSyncStatus collection="places" id={place.id} />
      {(isVisit || venue.michelinId !== null) && (
        <Verdicts stars={isVisit ? place.stars : venue.stars} michelinId={venue.michelinId} />
      )}
      <View style={styles.actions}>
        <DirectionsButton destination={place} style={styles.action} />
        <Button
          variant="secondary"
          isCompact
          icon="map-outline"
          label={t('detail.seeOnMap')}
          onPress={() => showOnMap({ placeId: place.id })}
          style={styles.action}
        />
      </View>
    </PlaceMapCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingVertical: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  titles: { flex: 1 },
  badge: { marginTop: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
