import { startTransition, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListContent } from '../../components/layout/ListContent.js';
import { Screen } from '../../components/layout/Screen.js';
import {
  countActiveFilters,
  filterEntries,
  NO_ENTRY_FILTERS,
  sortEntriesByDistance,
} from '../../domain/michelin/filterEntries.js';
import { GUIDE_YEAR } from '../../domain/michelin/michelinEntries.js';
import { useEntryVenues } from '../../hooks/useMichelin.js';
import { useScrollReset } from '../../hooks/useScrollReset.js';
import { NoMatches } from '../places/NoMatches.js';
import { PlacesHeader } from '../places/PlacesHeader.js';
import { EntryCard } from './EntryCard.js';
import { EntryFilterChips } from './EntryFilterChips.js';
import { EntrySortNotice, EntrySortSheet } from './EntrySort.js';
import { GuideProgress } from './GuideProgress.js';
import { useEntrySort } from './useEntrySort.js';

export function RealMichelinSegment({ segment, onSegmentChange }) {
  const { t } = useTranslation('michelin');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_ENTRY_FILTERS);
  const [isSortOpen, setIsSortOpen] = useState(false);
  const sort = useEntrySort();
  const entryVenues = useEntryVenues();
  const entries = useMemo(() => {
    const matchingEntries = filterEntries({ filters, query, entryVenues });
    return sort.origin ? sortEntriesByDistance(matchingEntries, sort.origin) : matchingEntries;
  }, [filters, query, entryVenues, sort.origin]);
  const clearFilters = () => setFilters(NO_ENTRY_FILTERS);
  const listRef = useScrollReset([filters, query, sort.origin]);

  return (
    <Screen
      header={
        <PlacesHeader
          segment={segment}
          onSegmentChange={onSegmentChange}
          subtitle={t('guide.shortEdition', { year: GUIDE_YEAR })}
          actions={[
            { icon: 'swap-vertical', label: t('sort.title'), onPress: () => setIsSortOpen(true) },
          ]}
          searchLabel={t('guide.search')}
          onChangeQuery={(text) => startTransition(() => setQuery(text))}
        />
      }
    >
      <EntryFilterChips filters={filters} matchCount={entries.length} onChange={setFilters} />
      <ListContent
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry }) => (
          <EntryCard entry={entry} venue={entryVenues.get(entry.id)} origin={sort.origin} />
        )}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <EntrySortNotice sort={sort} />
            {entries.length > 0 && <GuideProgress entryVenues={entryVenues} />}
          </>
        }
        ListEmptyComponent={
          <NoMatches
            queryHint={t('guide.noMatches')}
            onClearFilters={countActiveFilters(filters) > 0 ? clearFilters : undefined}
          />
        }
      />
      {isSortOpen && <EntrySortSheet sort={sort} onClose={() => setIsSortOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
});
