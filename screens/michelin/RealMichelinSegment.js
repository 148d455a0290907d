import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen.js';
import {
  countActiveFilters,
  filterEntries,
  NO_ENTRY_FILTERS,
  sortEntriesByDistance,
} from '../../domain/michelin/filterEntries.js';
import { GUIDE_YEAR } from '../../domain/michelin/michelinEntries.js';
import { useEntryVenues } from '../../hooks/useMichelin.js';
import { PlacesHeader } from '../places/PlacesHeader.js';
import { EntryFilterChips } from './EntryFilterChips.js';
import { EntryList } from './EntryList.js';
import { EntrySortNotice, EntrySortSheet, useEntrySort } from './EntrySort.js';
import { GuideProgress } from './GuideProgress.js';
import { NoMatches } from './NoMatches.js';

export function RealMichelinSegment({ segment, onSegmentChange }) {
  const { t } = useTranslation('michelin');
  const [typedQuery, setTypedQuery] = useState('');
  const [filters, setFilters] = useState(NO_ENTRY_FILTERS);
  const [isSortOpen, setIsSortOpen] = useState(false);
  const query = useDeferredValue(typedQuery);
  const sort = useEntrySort();
  const entryVenues = useEntryVenues();
  const entries = useMemo(() => {
    const matchingEntries = filterEntries({ filters, query, entryVenues });
    return sort.origin ? sortEntriesByDistance(matchingEntries, sort.origin) : matchingEntries;
  }, [filters, query, entryVenues, sort.origin]);
  const clearFilters = () => setFilters(NO_ENTRY_FILTERS);

  return (
    <Screen
      header={
        <PlacesHeader
          segment={segment}
          onSegmentChange={onSegmentChange}
          subtitle={t('guide.edition', { year: GUIDE_YEAR })}
          actions={[
            { icon: 'swap-vertical', label: t('sort.title'), onPress: () => setIsSortOpen(true) },
          ]}
          searchLabel={t('guide.search')}
          onChangeQuery={setTypedQuery}
        />
      }
    >
      <EntryFilterChips filters={filters} matchCount={entries.length} onChange={setFilters} />
      <EntrySortNotice sort={sort} />
      <EntryList
        entries={entries}
        entryVenues={entryVenues}
        origin={sort.origin}
        scrollResetKey={JSON.stringify([filters, query, sort.origin])}
        ListHeaderComponent={<GuideProgress entryVenues={entryVenues} />}
        ListEmptyComponent={
          <NoMatches onClearFilters={countActiveFilters(filters) > 0 ? clearFilters : undefined} />
        }
      />
      {isSortOpen && <EntrySortSheet sort={sort} onClose={() => setIsSortOpen(false)} />}
    </Screen>
  );
}
