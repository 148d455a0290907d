import { sumBy } from 'es-toolkit/math';
import {
  createPinClusterer,
  findExpansionRegion,
  omitOverlappedMarkers,
} from '../../../../domain/map/pinClusters.js';
import { listPins } from '../../../../domain/map/pins.js';
import { getSelectionRegion, resolveSelection } from '../../../../domain/map/selection.js';
import { computeViewport, getLayerRegion, MAX_ZOOM } from '../../../../domain/map/viewport.js';
import { MICHELIN_ENTRIES } from '../../../../domain/michelin/michelinEntries.js';
import { groupVenues } from '../../../../domain/venues.js';
import { createRegionAround } from '../../../../utils/mapRegion.js';
import { createSeoulPlaces } from '../../../support/createSeoulPlaces.js';
import { createPlace, LOCATIONS } from '../../../support/recordFactories.js';

const MAP_WIDTH = 390;
const SEOUL_VIEWPORT = computeViewport(getLayerRegion('seoul'), MAP_WIDTH);

function createPins(places, { includesMichelin = false } = {}) {
  return listPins(groupVenues(places), { includesMichelin });
}

function listMarkers(places, viewport = SEOUL_VIEWPORT) {
  return createPinClusterer(createPins(places))(viewport);
}

function resolveTarget(target, places) {
  const placesById = new Map(places.map((place) => [place.id, place]));
  return resolveSelection(target, { placesById, venues: groupVenues(places) });
}

describe('listPins', () => {
  test('gives the visits of one venue one pin', () => {
    const visits = [createPlace({ venueId: 'venue' }), createPlace({ venueId: 'venue' })];

    expect(createPins(visits)).toHaveLength(1);
  });

  test('gives a linked place and its entry one pin', () => {
    const pins = createPins([createPlace({ michelinId: 'm001' })], { includesMichelin: true });

    expect(pins).toHaveLength(MICHELIN_ENTRIES.length);
  });
});

describe('createPinClusterer', () => {
  const manyPlaces = createSeoulPlaces(5000);

  test('counts each of 5,000 places once', () => {
    expect(sumBy(listMarkers(manyPlaces), ({ pinCount = 1 }) => pinCount)).toBe(5000);
  });

  test.each([0.4, 0.13, 0.06, 0.03, 0.008])(
    'limits 5,000 places to 150 markers in a viewport of %f degrees',
    (spanDegrees) => {
      const centralRegion = createRegionAround({ lat: 37.57, lng: 126.99 }, spanDegrees);

      expect(
        listMarkers(manyPlaces, computeViewport(centralRegion, MAP_WIDTH)).length,
      ).toBeLessThan(150);
    },
  );

  test('omits pins outside the viewport', () => {
    expect(listMarkers([createPlace(LOCATIONS.haeundae)])).toEqual([]);
  });

  test('lists a pin after a long pan to it at the same zoom', () => {
    const listViewportMarkers = createPinClusterer(createPins([createPlace(LOCATIONS.haeundae)]));
    const panTo = (location) =>
      listViewportMarkers(computeViewport(createRegionAround(location, 0.01), MAP_WIDTH));
    panTo(LOCATIONS.yeonnam);

    expect(panTo(LOCATIONS.haeundae)).toHaveLength(1);
  });

  test('keeps the id of a cluster when a distant pin is added', () => {
    const places = [createPlace(), createPlace()];
    const [{ id: clusterId }] = listMarkers(places);

    const markers = listMarkers([createPlace(LOCATIONS.cheongdam), ...places]);

    expect(markers.map(({ id }) => id)).toContain(clusterId);
  });

  test('lists every pin of a cluster', () => {
    const [cluster] = listMarkers(Array.from({ length: 30 }, () => createPlace()));

    expect(cluster.listPins()).toHaveLength(30);
  });
});

test('omitOverlappedMarkers keeps only the markers that are clear of the selected pin', () => {
  const { yeonnam, mangwon, cheongdam } = LOCATIONS;

  expect(omitOverlappedMarkers([mangwon, cheongdam], yeonnam, SEOUL_VIEWPORT)).toEqual([cheongdam]);
});

describe('findExpansionRegion', () => {
  const { yeonnam, mangwon } = LOCATIONS;

  test.each([6, 13, MAX_ZOOM - 1])('zooms in from zoom %i', (zoom) => {
    const region = findExpansionRegion([yeonnam, mangwon], zoom);

    expect(computeViewport(region, MAP_WIDTH).zoom).toBeGreaterThan(zoom);
  });

  test('returns null for pins at identical coordinates', () => {
    expect(findExpansionRegion([yeonnam, yeonnam], 10)).toBeNull();
  });

  test('returns null at MAX_ZOOM', () => {
    expect(findExpansionRegion([yeonnam, mangwon], MAX_ZOOM)).toBeNull();
  });
});

describe('resolveSelection', () => {
  test('selects the venue that an entry is linked to', () => {
    const place = createPlace({ michelinId: 'm001' });

    expect(resolveTarget({ michelinId: 'm001' }, [place]).pin.id).toBe(place.venueId);
  });

  test('selects nothing for a deleted place', () => {
    const place = createPlace({ deleted: true });

    expect(resolveTarget({ placeId: place.id }, [place])).toBeNull();
  });

  test('selects nothing for an entry that this edition lacks', () => {
    expect(resolveTarget({ michelinId: 'm999' }, [])).toBeNull();
  });

  test('locates a place abroad, which has no area', () => {
    const place = createPlace(LOCATIONS.tokyo);
    const selection = resolveTarget({ placeId: place.id }, [place]);

    expect(getSelectionRegion(selection).longitude).toBe(LOCATIONS.tokyo.lng);
  });
});
