import { difference, isSubset, union } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/base/Chip.js';
import { SPACING } from '../../constants/theme.js';
import { countActiveFilters, NO_ENTRY_FILTERS } from '../../domain/michelin/filterEntries.js';
import { STAR_DISTINCTIONS } from '../../domain/michelin/michelinEntries.js';
import { EntryFilterSheet } from './EntryFilterSheet.js';

/** The most used `filters` as chips, after one that opens all of them in a sheet. */
export function EntryFilterChips({ filters, matchCount, onChange }) {
  const { t } = useTranslation('michelin');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeCount = countActiveFilters(filters);

  function buildDistinctionProps(distinctions) {
    const isSelected = isSubset(filters.distinctions, distinctions);
    const combineSets = isSelected ? difference : union;
    return {
      isSelected,
      onPress: () =>
        onChange({ ...filters, distinctions: combineSets(filters.distinctions, distinctions) }),
    };
  }

  return (
    <>
      <ChipRow style={styles.row}>
        <Chip
          role="button"
          icon="options-outline"
          label={activeCount > 0 ? t('filters.active', { activeCount }) : t('filters.title')}
          isSelected={activeCount > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          label={t('filters.all')}
          isSelected={activeCount === 0}
          onPress={() => onChange(NO_ENTRY_FILTERS)}
        />
        <Chip
          icon="flower-outline"
          label={t('filters.starred')}
          {...buildDistinctionProps(STAR_DISTINCTIONS)}
        />
        <Chip label={t('common:distinctions.bib')} {...buildDistinctionProps(['bib'])} />
        <Chip
          label={t('filters.unvisited')}
          isSelected={filters.isUnvisitedOnly}
          onPress={() => onChange({ ...filters, isUnvisitedOnly: !filters.isUnvisitedOnly })}
        />
      </ChipRow>
      {isSheetOpen && (
        <EntryFilterSheet
          filters={filters}
          matchCount={matchCount}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.sm },
});
