import { startTransition, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen.js';
import { OptionSheet } from '../../components/overlays/OptionSheet.js';
import { filterPlaces, NO_FILTERS } from '../../domain/places/filterPlaces.js';
import { insertSections, SORT_ORDERS, sortPlaces } from '../../domain/places/placeList.js';
import { useRecords } from '../../hooks/useRecords.js';
import { EmptyPlaceLog } from './EmptyPlaceLog.js';
import { PlaceFilterChips } from './PlaceFilterChips.js';
import { PlaceList } from './PlaceList.js';
import { PlacesHeader } from './PlacesHeader.js';

const SORT_ICONS = { date: 'calendar', grade: 'ribbon', name: 'text' };

function usePlacesByStatus() {
  const places = useRecords('places');
  return useMemo(
    () => ({
      visited: places.filter(({ status }) => status === 'visited'),
      wish: places.filter(({ status }) => status === 'wish'),
    }),
    [places],
  );
}

function useListItems(places, { status, sortOrder, category, grade, query }) {
  const sortedPlaces = useMemo(() => sortPlaces(places, sortOrder), [places, sortOrder]);
  return useMemo(() => {
    const matches = filterPlaces(sortedPlaces, { filters: { category, grade }, query });
    return insertSections(matches, { status, sortOrder });
  }, [sortedPlaces, status, sortOrder, category, grade, query]);
}

function SortSheet({ status, ...sheetProps }) {
  const { t } = useTranslation('places');
  const options = SORT_ORDERS[status].map((value) => ({
    value,
    label: t(`sort.${value}`),
    icon: SORT_ICONS[value],
  }));
  return <OptionSheet title={t('sort.title')} options={options} {...sheetProps} />;
}

/** The Visited and Wishlist segments. */
export function PlaceLogSegment({ segment, onSegmentChange }) {
  const { t } = useTranslation('places');
  const placesByStatus = usePlacesByStatus();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sortOrders, setSortOrders] = useState({ visited: 'date', wish: 'date' });
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  const status = segment === 'wishlist' ? 'wish' : 'visited';
  const view = {
    status,
    sortOrder: sortOrders[status],
    category: filters.category,
    grade: status === 'visited' ? filters.grade : null,
    query,
  };
  const items = useListItems(placesByStatus[status], view);
  const hasPlaces = placesByStatus[status].length > 0;
  const visitCount = placesByStatus.visited.length;
  const wishCount = placesByStatus.wish.length;

  const sortAction = {
    icon: 'swap-vertical',
    label: t('sort.title'),
    onPress: () => setIsSortSheetOpen(true),
  };

  return (
    <Screen
      header={
        <PlacesHeader
          segment={segment}
          onSegmentChange={onSegmentChange}
          subtitle={
            visitCount + wishCount > 0 ? t('counts', { visitCount, wishCount }) : t('nothingLogged')
          }
          actions={hasPlaces ? [sortAction] : []}
          searchLabel={t('search.label')}
          onChangeQuery={(text) => startTransition(() => setQuery(text))}
        />
      }
    >
      {hasPlaces ? (
        <>
          <PlaceFilterChips
            filters={filters}
            onChange={setFilters}
            hasGradeFilter={status === 'visited'}
          />
          <PlaceList items={items} view={view} onClearFilters={() => setFilters(NO_FILTERS)} />
        </>
      ) : (
        <EmptyPlaceLog status={status} />
      )}
      {isSortSheetOpen && (
        <SortSheet
          status={status}
          selectedValue={view.sortOrder}
          onSelect={(sortOrder) => setSortOrders({ ...sortOrders, [status]: sortOrder })}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
