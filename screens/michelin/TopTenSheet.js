import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Icon } from '../../components/base/Icon.js';
import { Text } from '../../components/base/Text.js';
import { DistinctionBadge } from '../../components/places/DistinctionBadge.js';
import { StarRating } from '../../components/places/StarRating.js';
import { ShareImageSheet } from '../../components/sharing/ShareImageSheet.js';
import { GRADE_COLORS, SPACING } from '../../constants/theme.js';
import { findMichelinEntry } from '../../domain/michelin/michelinEntries.js';
import { useCouple, useMember } from '../../hooks/useCouple.js';
import { useFormatPlace } from '../../hooks/useFormatPlace.js';

const MAX_ROW_COUNT = 10;

function PosterRow({ venue: { place, stars, michelinId }, rank }) {
  const { formatShortPlaceArea } = useFormatPlace();
  const entry = findMichelinEntry(michelinId);

  return (
    <View style={styles.row}>
      <Text variant="section" color="link" isCentered isTabular style={styles.rank}>
        {rank}
      </Text>
      <View style={styles.body}>
        <Text variant="captionStrong" numberOfLines={2}>
          {place.name}
        </Text>
        <Text variant="small" color="muted">
          {formatShortPlaceArea(place)}
        </Text>
      </View>
      <View style={styles.verdicts}>
        <StarRating stars={stars} size={11} />
        {entry && <DistinctionBadge distinction={entry.distinction} size={12} showsLabel={false} />}
      </View>
    </View>
  );
}

/** Shares the first ten of the ranked `venues`. The poster names the `filters` that chose them. */
export function TopTenSheet({ venues, filters: { category, grade }, onClose }) {
  const { t } = useTranslation('michelin');
  const { profile, partnerId } = useCouple();
  const partner = useMember(partnerId);
  const topVenues = venues.slice(0, MAX_ROW_COUNT);
  const captions = [
    partnerId ? `${profile.nickname} & ${partner.nickname}` : profile.nickname,
    category && t(`common:categories.${category}`),
    grade && t('common:grade', { grade }),
  ];

  return (
    <ShareImageSheet title={t('share.title')} onClose={onClose}>
      <View style={styles.row}>
        <View style={styles.body}>
          <Text variant="heading" color="onPrimary">
            {t('share.posterTitle', { count: topVenues.length })}
          </Text>
          <Text variant="caption" color="onPrimaryMuted">
            {captions.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Icon name="trophy" size={32} color={GRADE_COLORS.S.fill} />
      </View>
      <Card style={styles.ranking}>
        {topVenues.map((venue, index) => (
          <PosterRow key={venue.venueId} venue={venue} rank={index + 1} />
        ))}
      </Card>
    </ShareImageSheet>
  );
}

const styles = StyleSheet.create({
  ranking: { gap: 6, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rank: { minWidth: 22 },
  body: { flex: 1 },
  verdicts: { alignItems: 'flex-end', gap: 2 },
});
