export const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Returns the length of a longitude degree at `lat`, relative to a latitude degree. */
export function getLongitudeScale(lat) {
  return Math.cos((lat * Math.PI) / 180);
}

/** Returns the equirectangular distance between two `{ lat, lng }` points within one country. */
export function computeDistanceMeters(from, to) {
  const longitudeScale = getLongitudeScale((from.lat + to.lat) / 2);
  const degrees = Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale);
  return degrees * METERS_PER_LATITUDE_DEGREE;
}

/** Returns the `{ south, west, north, east }` bounds of `[lat, lng]` vertices. */
export function computeBounds(vertices) {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const [lat, lng] of vertices) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

export function getBoundsCenter({ south, west, north, east }) {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function areBoundsOverlapping(first, second) {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}

export function isInBounds({ lat, lng }, { south, west, north, east }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function areBoundsInside({ south, west, north, east }, outerBounds) {
  return (
    isInBounds({ lat: south, lng: west }, outerBounds) &&
    isInBounds({ lat: north, lng: east }, outerBounds)
  );
}

export function padBounds({ south, west, north, east }, degrees) {
  return {
    south: south - degrees,
    west: west - degrees,
    north: north + degrees,
    east: east + degrees,
  };
}
