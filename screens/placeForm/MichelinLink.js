import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/base/IconButton.js';
import { Text } from '../../components/base/Text.js';
import { DistinctionBadge } from '../../components/places/DistinctionBadge.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { getLocalizedName } from '../../domain/areas/areaLabels.js';
import {
  findEntryMatchingPlace,
  findMichelinEntry,
} from '../../domain/michelin/michelinEntries.js';

/** Names the Michelin entry that the place is linked to, if any. */
export function MichelinLink() {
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
    <View style={styles.link}>
      <DistinctionBadge distinction={entry.distinction} showsLabel={false} />
      <Text variant="captionStrong" color="michelin" style={styles.label}>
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

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
