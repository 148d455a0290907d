import { useCallback, useState } from 'react';
import { useAdapters } from '../contexts/AdaptersContext.js';
import { findCurrentLocation } from '../services/currentLocation.js';

/**
 * `requestLocation()` asks for permission if needed and resolves with `{ lat, lng, isApproximate }`.
 * On failure it resolves with null and sets `problem`, which LocationProblemNotice explains.
 */
export function useCurrentLocation() {
  const { location: locationAdapter, crashReporter } = useAdapters();
  const [isLocating, setIsLocating] = useState(false);
  const [problem, setProblem] = useState(null);

  const requestLocation = useCallback(async () => {
    setProblem(null);
    setIsLocating(true);
    const result = await findCurrentLocation(locationAdapter).catch((error) => {
      crashReporter.reportError(error);
      return { problem: 'unavailable' };
    });
    setIsLocating(false);
    setProblem(result.problem ?? null);
    return result.location ?? null;
  }, [locationAdapter, crashReporter]);

  const clearProblem = useCallback(() => setProblem(null), []);

  return { requestLocation, isLocating, problem, clearProblem };
}
