import { useState } from 'react';
import { useCurrentLocation } from '../../hooks/useCurrentLocation.js';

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
