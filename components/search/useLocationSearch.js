import { attempt } from 'es-toolkit/util';
import { useEffect, useMemo } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { preparePlaceIndex, searchLocations } from '../../domain/search/searchLocations.js';
import { useRecords } from '../../hooks/useRecords.js';

/** Returns `{ results, hasFailed }` for `query`. A failure is also sent to the crash reporter. */
export function useLocationSearch(query) {
  const { crashReporter } = useAdapters();
  const places = useRecords('places');
  const [error, results] = useMemo(
    () =>
      attempt(() => {
        // The first call has an empty query, so indexing is done before the first keystroke.
        preparePlaceIndex(places);
        return searchLocations(query, { places });
      }),
    [query, places],
  );

  useEffect(() => {
    if (error) {
      crashReporter.reportError(error);
    }
  }, [crashReporter, error]);

  return { results: results ?? [], hasFailed: error !== null };
}
