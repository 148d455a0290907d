import { range } from 'es-toolkit/math';
import { getArea } from '../../domain/areas/areaCatalog.js';
import { listLayerAreaCodes } from '../../domain/claims.js';
import { createPlace } from './recordFactories.js';

const SPREAD_DEGREES = 0.002;

/** Returns `placeCount` visits, assigned to Seoul's dongs in turn and spread around their centres. */
export function createSeoulPlaces(placeCount) {
  const dongCodes = listLayerAreaCodes('seoul');
  return range(placeCount).map((index) => {
    const { code, lat, lng } = getArea(dongCodes[index % dongCodes.length]);
    return createPlace({
      dongCode: code,
      lat: lat + SPREAD_DEGREES * Math.sin(index),
      lng: lng + SPREAD_DEGREES * Math.cos(index),
    });
  });
}
