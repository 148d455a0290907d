import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/base/Chip.js';
import { Text } from '../../components/base/Text.js';
import { CATEGORY_STYLES, SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { listNameSuggestions } from '../../domain/places/nearbyVenues.js';

function getSuggestionIcon({ michelinId, category }) {
  return michelinId ? 'flower-outline' : `${CATEGORY_STYLES[category].icon}-outline`;
}

/** Offers the nearby `candidates` that match the name typed so far. */
export function NameSuggestions({ candidates, onPress }) {
  const { t } = useTranslation('placeForm');
  const language = useLanguage();
  const [name, michelinId] = useWatch({ name: ['name', 'michelinId'] });
  const suggestions = listNameSuggestions(candidates, name, language);

  if (michelinId !== null || suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.suggestions}>
      <Text variant="caption" color="muted">
        {t('nearby')}
      </Text>
      {suggestions.map((suggestion, index) => (
        <Chip
          key={index}
          icon={getSuggestionIcon(suggestion)}
          label={suggestion.name}
          onPress={() => onPress(suggestion)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin takes back the blank part of the chips' touch targets.
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  chip: { maxWidth: '100%' },
});
