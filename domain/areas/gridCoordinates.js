// The grid's origin lies south-west of every Korean island. A cell is about 1 km wide.
const ORIGIN = { lat: 33, lng: 124.5 };
const CELLS_PER_DEGREE = 100;

export function getGridRow(lat) {
  return Math.floor((lat - ORIGIN.lat) * CELLS_PER_DEGREE);
}

export function getGridColumn(lng) {
  return Math.floor((lng - ORIGIN.lng) * CELLS_PER_DEGREE);
}
