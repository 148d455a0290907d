export const SEOUL_REGION_CODE = '11';

// A dong code starts with its district's code, which starts with its region's code.
export const REGION_CODE_LENGTH = 2;
export const DISTRICT_CODE_LENGTH = 5;
export const DONG_CODE_LENGTH = 8;

/** Dokdo is smaller than a pixel on a national map, so those maps mark it with a dot. */
export const DOKDO_LOCATION = { lat: 37.2417, lng: 131.8653 };
export const DOKDO_REGION_CODE = '47';

/** Includes Baengnyeongdo, Marado and Dokdo. */
export const KOREA_BOUNDS = { south: 33.1, west: 124.6, north: 38.62, east: 131.9 };
