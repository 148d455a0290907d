import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { DirectionsButton } from '../../components/places/DirectionsButton.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { isEntryVisited } from '../../domain/michelin/entryVenues.js';
import { copyEntryFields } from '../../domain/michelin/entryWishes.js';
import { useAddEntryWish } from '../../hooks/useMichelin.js';

/** `venue` is the couple's venue for `entry`, if any. */
export function EntryActions({ entry, venue }) {
  const { t } = useTranslation('michelin');
  const language = useLanguage();
  const navigation = useNavigation();
  const addEntryWish = useAddEntryWish();
  const openWish = () => navigation.navigate('PlaceDetail', { placeId: venue.wish.id });

  return (
    <View style={styles.row}>
      {!isEntryVisited(venue) && (
        <Button
          variant="secondary"
          isCompact
          icon={venue ? 'bookmark' : 'bookmark-outline'}
          label={t(venue ? 'wish.listed' : 'wish.add')}
          onPress={venue ? openWish : () => addEntryWish(entry)}
          style={styles.button}
        />
      )}
      <DirectionsButton destination={copyEntryFields(entry, language)} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
