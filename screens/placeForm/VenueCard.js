import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { TextField } from '../../components/forms/TextField.js';
import { SPACING } from '../../constants/theme.js';
import { listVenueRecords } from '../../domain/places/placeList.js';
import { CategoryPicker } from './CategoryPicker.js';
import { MichelinLink } from './MichelinLink.js';
import { NameSuggestions } from './NameSuggestions.js';
import { RevisitOffer } from './RevisitOffer.js';

/** The name and the category. An accepted revisit takes its venue's category, so hides the picker. */
export function VenueCard({ textKey, venueMatch, onSuggestionPress, ...cardProps }) {
  const { t } = useTranslation('placeForm');
  const { control } = useFormContext();
  const { venue, offeredVenue, candidates, setOfferAccepted } = venueMatch;
  const isOfferAccepted = offeredVenue !== null && venue === offeredVenue;
  const hasOtherRecords = !offeredVenue && venue !== null && listVenueRecords(venue).length > 1;

  return (
    <Card style={styles.card} {...cardProps}>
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
});
