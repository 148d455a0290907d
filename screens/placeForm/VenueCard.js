import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Chip } from '../../components/base/Chip.js';
import { IconButton } from '../../components/base/IconButton.js';
import { Text } from '../../components/base/Text.js';
import { TextField } from '../../components/forms/TextField.js';
import { DistinctionBadge } from '../../components/places/DistinctionBadge.js';
import { CATEGORY_STYLES, SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { getLocalizedName } from '../../domain/areas/areaLabels.js';
import {
  findEntryMatchingPlace,
  findMichelinEntry,
} from '../../domain/michelin/michelinEntries.js';
import { listNameSuggestions } from '../../domain/places/nearbyVenues.js';
import { listVenueRecords } from '../../domain/places/placeList.js';
import { CategoryPicker } from './CategoryPicker.js';
import { RevisitOffer } from './RevisitOffer.js';

function NameSuggestions({ candidates, onPress }) {
  const { t } = useTranslation('placeForm');
  const [name, michelinId] = useWatch({ name: ['name', 'michelinId'] });
  const suggestions = listNameSuggestions(candidates, name, useLanguage());

  if (michelinId !== null || suggestions.length === 0) {
    return null;
  }
  return (
    <View style={[styles.row, styles.wrapping]}>
      <Text variant="caption" color="muted">
        {t('nearby')}
      </Text>
      {suggestions.map((suggestion, index) => (
        <Chip
          key={index}
          icon={`${suggestion.michelinId ? 'flower' : CATEGORY_STYLES[suggestion.category].icon}-outline`}
          label={suggestion.name}
          onPress={() => onPress(suggestion)}
          style={styles.suggestion}
        />
      ))}
    </View>
  );
}

function MichelinLink() {
  const { t } = useTranslation('placeForm');
  const language = useLanguage();
  const { field } = useController({ name: 'michelinId' });
  const [name, location] = useWatch({ name: ['name', 'location'] });
  const entry = findMichelinEntry(field.value);

  if (!entry) {
    return null;
  }
  // buildPlaceFields links a place that has the entry's own name, so that link is not optional.
  const isRemovable = findEntryMatchingPlace({ name, ...location }) !== entry;
  return (
    <View style={styles.row}>
      <DistinctionBadge distinction={entry.distinction} showsLabel={false} />
      <Text variant="captionStrong" color="michelin" style={styles.linkLabel}>
        {t('michelinLink.label', { name: getLocalizedName(entry, language) })}
      </Text>
      {isRemovable && (
        <IconButton
          icon="close-circle"
          label={t('michelinLink.remove')}
          onPress={() => field.onChange(null)}
        />
      )}
    </View>
  );
}

/** The name and the category. An accepted revisit takes its venue's category, so hides the picker. */
export function VenueCard({ textKey, venueMatch, onSuggestionPress }) {
  const { t } = useTranslation('placeForm');
  const { control } = useFormContext();
  const { venue, offeredVenue, candidates, setOfferAccepted } = venueMatch;
  const isOfferAccepted = offeredVenue !== null && venue === offeredVenue;
  const hasOtherRecords = !offeredVenue && venue !== null && listVenueRecords(venue).length > 1;

  return (
    <Card style={styles.card}>
      <TextField
        key={textKey}
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        autoCorrect={false}
        enterKeyHint="done"
      />
      {offeredVenue ? (
        <RevisitOffer venue={offeredVenue} value={isOfferAccepted} onChange={setOfferAccepted} />
      ) : (
        <NameSuggestions candidates={candidates} onPress={onSuggestionPress} />
      )}
      {!isOfferAccepted && (
        <>
          <MichelinLink />
          <CategoryPicker />
        </>
      )}
      {hasOtherRecords && (
        <Text variant="caption" color="muted">
          {t('appliesToVenue')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  // The margin takes back the blank part of the controls' touch targets.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  wrapping: { flexWrap: 'wrap' },
  suggestion: { maxWidth: '100%' },
  linkLabel: { flex: 1 },
});
