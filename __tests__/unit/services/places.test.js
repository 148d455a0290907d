import { buildPlaceValues } from '../../../domain/places/placeForm.js';
import { savePlaceChanges } from '../../../services/places/savePlace.js';
import { createPlace, LOCATIONS } from '../../support/recordFactories.js';
import { createSeededServer, startFakePhone } from '../../support/startFakePhone.js';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2026, 0, 15) });
});

test('a venue edit changes no visit when one of them cannot be saved', async () => {
  const places = [createPlace({ venueId: 'venue' }), createPlace({ venueId: 'venue' })];
  const phone = await startFakePhone(createSeededServer({ places }));
  const values = { ...buildPlaceValues(places[0], 'edit'), name: 'Cellar', stars: 6 };

  await expect(savePlaceChanges(phone.account, places[0], values)).rejects.toThrow('stars');

  expect(places.map(({ id }) => phone.getRecord('places', id))).toEqual(places);
});

test('a place with a dongCode that is not bundled gets the dong at its coordinates', async () => {
  const place = createPlace({ dongCode: '99999999', regionCode: '99' });

  const phone = await startFakePhone(createSeededServer({ places: [place] }));

  expect(phone.getRecord('places', place.id)).toMatchObject(LOCATIONS.yeonnam);
});
