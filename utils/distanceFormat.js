const METERS_PER_KILOMETER = 1000;
const ROUNDING_STEP_METERS = 10;
const MIN_WHOLE_KILOMETERS = 10;

/** Formats a distance no more precisely than a phone can measure it: "350 m", "1.2 km", "325 km". */
export function formatDistance(distanceMeters) {
  const roundedMeters = Math.round(distanceMeters / ROUNDING_STEP_METERS) * ROUNDING_STEP_METERS;
  if (roundedMeters < METERS_PER_KILOMETER) {
    return `${roundedMeters} m`;
  }
  const kilometers = roundedMeters / METERS_PER_KILOMETER;
  return `${kilometers.toFixed(kilometers < MIN_WHOLE_KILOMETERS ? 1 : 0)} km`;
}
