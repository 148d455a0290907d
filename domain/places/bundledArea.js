import { isKnownAreaCode } from '../areas/areaCatalog.js';
import { resolveArea } from '../areas/resolveArea.js';

/**
 * Returns `place` with area codes that this version can name and draw. A partner whose version has
 * other boundaries can save a `dongCode` that is not bundled here.
 */
export function ensureBundledArea(place) {
  const isBundled = !place.dongCode || isKnownAreaCode(place.dongCode);
  return isBundled ? place : { ...place, ...resolveArea(place) };
}
