import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/base/Notice.js';
import { OptionSheet } from '../../components/overlays/OptionSheet.js';
import { LocationProblemNotice } from '../../components/places/LocationProblemNotice.js';
import { useCurrentLocation } from '../../hooks/useCurrentLocation.js';

const ICONS_BY_ORDER = { distinction: 'flower', distance: 'navigate' };

/**
 * Returns `{ order, origin, isLocating, problem, selectOrder }`. `origin` is the position to sort
 * from: it is null unless `order` is `distance` and the phone has been located.
 */
export function useEntrySort() {
  const { requestLocation, isLocating, problem } = useCurrentLocation();
  const [order, setOrder] = useState('distinction');
  const [location, setLocation] = useState(null);

  async function selectOrder(nextOrder) {
    setOrder(nextOrder);
    if (nextOrder === 'distance') {
      setLocation(await requestLocation());
    }
  }

  return {
    order,
    origin: order === 'distance' ? location : null,
    isLocating,
    problem,
    selectOrder,
  };
}

export function EntrySortSheet({ sort, onClose }) {
  const { t } = useTranslation('michelin');
  return (
    <OptionSheet
      title={t('sort.title')}
      options={Object.entries(ICONS_BY_ORDER).map(([value, icon]) => ({
        value,
        icon,
        label: t(`sort.${value}.label`),
        description: t(`sort.${value}.description`),
      }))}
      selectedValue={sort.order}
      onSelect={sort.selectOrder}
      onClose={onClose}
    />
  );
}

/** Explains why a list that should be sorted by distance is not yet, or only roughly. */
export function EntrySortNotice({ sort: { order, origin, isLocating, problem, selectOrder } }) {
  const { t } = useTranslation('michelin');
  if (order !== 'distance') {
    return null;
  }
  if (isLocating || origin?.isApproximate) {
    return (
      <Notice
        icon="navigate-circle"
        message={t(isLocating ? 'sort.locating' : 'sort.approximate')}
      />
    );
  }
  return <LocationProblemNotice problem={problem} onRetry={() => selectOrder('distance')} />;
}
