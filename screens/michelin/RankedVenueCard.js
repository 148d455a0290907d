import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { Touchable } from '../../components/base/Touchable.js';
import { DistinctionBadge } from '../../components/places/DistinctionBadge.js';
import { GradeBadge } from '../../components/places/GradeBadge.js';
import { StarRating } from '../../components/places/StarRating.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { SPACING } from '../../constants/theme.js';
import { findMichelinEntry } from '../../domain/michelin/michelinEntries.js';
import { useFormatPlace } from '../../hooks/useFormatPlace.js';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow.js';

export const RankedVenueCard = memo(function RankedVenueCard({ venue, rank }) {
  const { place, visits, stars, grade, michelinId } = venue;
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const { formatPlaceAreaWith, formatPlaceSummary } = useFormatPlace();
  // In a narrow window, stars beside the name would truncate it.
  const hasInlineStars = !useIsNarrowWindow();
  const entry = findMichelinEntry(michelinId);
  const summary =
    visits.length > 1
      ? formatPlaceAreaWith(place, t('history.visitCount', { count: visits.length }))
      : formatPlaceSummary(place);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
        style={styles.button}
      >
        <Text variant="section" color="muted" isCentered isTabular style={styles.rank}>
          {rank}
        </Text>
        <View style={styles.body}>
          <View style={styles.nameRow}>
            <Text variant="itemTitle" numberOfLines={2} style={styles.name}>
              {place.name}
            </Text>
            {entry && (
              <DistinctionBadge distinction={entry.distinction} size={14} showsLabel={false} />
            )}
            <View style={styles.rating}>
              {hasInlineStars && <StarRating stars={stars} size={13} />}
              <GradeBadge grade={grade} />
            </View>
          </View>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {summary}
          </Text>
          {!hasInlineStars && <StarRating stars={stars} size={13} />}
        </View>
      </Touchable>
      <RecordSyncStatus collection="places" id={place.id} style={styles.syncStatus} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 10, padding: 0 },
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  rank: { minWidth: 26 },
  body: { flex: 1, gap: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
  rating: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginLeft: 'auto' },
  syncStatus: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
