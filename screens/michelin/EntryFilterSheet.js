import { xor } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { Chip } from '../../components/base/Chip.js';
import { Text } from '../../components/base/Text.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { formatAreaName, getLocalizedName } from '../../domain/areas/areaLabels.js';
import { listCuisines, NO_ENTRY_FILTERS } from '../../domain/michelin/filterEntries.js';
import { DISTINCTIONS, GUIDE_REGION_CODES } from '../../domain/michelin/michelinEntries.js';

function FilterGroup({ title, children }) {
  return (
    <View>
      <Text role="heading" variant="captionStrong" color="muted">
        {title}
      </Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

/** Edits every filter of the guide. A change applies at once, and `matchCount` shows its effect. */
export function EntryFilterSheet({ filters, matchCount, onChange, onClose }) {
  const { t } = useTranslation('michelin');
  const language = useLanguage();

  /** Returns the props of a chip that sets `field` to `value`, or resets it when pressed again. */
  function buildChoiceProps(field, value) {
    const isSelected = filters[field] === value;
    const nextValue = isSelected ? NO_ENTRY_FILTERS[field] : value;
    return { isSelected, onPress: () => onChange({ ...filters, [field]: nextValue }) };
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t('filters.reset')}
        onPress={() => onChange(NO_ENTRY_FILTERS)}
      />
      <Button
        label={t('filters.show', { count: matchCount })}
        onPress={onClose}
        style={styles.primaryAction}
      />
    </View>
  );

  return (
    <Sheet title={t('filters.title')} footer={footer} onClose={onClose}>
      <FilterGroup title={t('filters.distinction')}>
        {DISTINCTIONS.map((distinction) => (
          <Chip
            key={distinction}
            label={t(`common:distinctions.${distinction}`)}
            isSelected={filters.distinctions.includes(distinction)}
            onPress={() =>
              onChange({ ...filters, distinctions: xor(filters.distinctions, [distinction]) })
            }
          />
        ))}
      </FilterGroup>
      <FilterGroup title={t('filters.city')}>
        {GUIDE_REGION_CODES.map((code) => (
          <Chip
            key={code}
            label={formatAreaName(code, language)}
            {...buildChoiceProps('regionCode', code)}
          />
        ))}
      </FilterGroup>
      <FilterGroup title={t('entry.visits')}>
        <Chip label={t('filters.unvisited')} {...buildChoiceProps('isUnvisitedOnly', true)} />
      </FilterGroup>
      <FilterGroup title={t('filters.cuisine')}>
        {listCuisines().map((cuisine) => (
          <Chip
            key={cuisine.nameKo}
            label={getLocalizedName(cuisine, language)}
            {...buildChoiceProps('cuisineKo', cuisine.nameKo)}
          />
        ))}
      </FilterGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  primaryAction: { flex: 1 },
});
