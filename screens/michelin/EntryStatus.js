import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/base/Icon.js';
import { Text } from '../../components/base/Text.js';
import { Touchable } from '../../components/base/Touchable.js';
import { GradeBadge } from '../../components/places/GradeBadge.js';
import { StarRating } from '../../components/places/StarRating.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { getLocalizedName } from '../../domain/areas/areaLabels.js';
import { isEntryVisited } from '../../domain/michelin/entryVenues.js';
import { useAddEntryWish } from '../../hooks/useMichelin.js';

function AddWishButton({ entry }) {
  const { t } = useTranslation('michelin');
  const name = getLocalizedName(entry, useLanguage());
  const addEntryWish = useAddEntryWish();

  return (
    <Touchable
      aria-label={`${t('wish.add')}: ${name}`}
      onPress={() => addEntryWish(entry)}
      style={styles.row}
    >
      <Icon name="bookmark-outline" size={17} color="link" />
      <Text variant="captionStrong" color="link">
        {t('wish.add')}
      </Text>
    </Touchable>
  );
}

function StatusLabel({ icon, label }) {
  return (
    <>
      {icon && <Icon name={icon} size={17} color="muted" />}
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </>
  );
}

function VenueVerdict({ venue }) {
  const { t } = useTranslation('michelin');

  if (!isEntryVisited(venue)) {
    return <StatusLabel icon="bookmark" label={t('wish.listed')} />;
  }
  if (venue.stars === null) {
    return <StatusLabel icon="checkmark-circle" label={t('guide.visitedUnrated')} />;
  }
  return (
    <>
      <StatusLabel label={t('verdicts.ours')} />
      <StarRating stars={venue.stars} size={16} />
    </>
  );
}

/** The couple's side of an entry's card. Without a `venue`, it offers to add a wish. */
export function EntryStatus({ entry, venue }) {
  if (!venue) {
    return <AddWishButton entry={entry} />;
  }
  return (
    <View style={styles.row}>
      <VenueVerdict venue={venue} />
      <View style={styles.badges}>
        <RecordSyncStatus collection="places" id={venue.place.id} style={styles.syncStatus} />
        <GradeBadge grade={venue.grade} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  badges: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginLeft: 'auto' },
  syncStatus: { alignSelf: 'center' },
});
