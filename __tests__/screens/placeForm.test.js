import { fireEvent, screen } from '@testing-library/react-native';
import { POSITION_TIMEOUT_MS } from '../../services/currentLocation.js';
import { createRegionAround, toCoordinate } from '../../utils/mapRegion.js';
import { createTestAdapters } from '../support/createTestAdapters.js';
import { listServerPlaces, selectSearchResult } from '../support/placeScreens.js';
import { createPlace, createWish, LOCATIONS, USER_ID } from '../support/recordFactories.js';
import {
  advanceTime,
  enterText,
  pickDate,
  pressControl,
  renderApp,
  TODAY,
} from '../support/renderApp.js';

const PERMISSION_DENIED = { requestPermission: async () => 'denied' };
const APPROXIMATE_POSITION = {
  getCurrentPosition: async () => ({ ...LOCATIONS.yeonnam, accuracyMeters: 3000 }),
};

/** `location` replaces methods of the location adapter, which by default is in Yeonnam-dong. */
async function openAddForm({ places = [], location } = {}) {
  const adapters = createTestAdapters();
  Object.assign(adapters.location, location);
  const app = await renderApp({ adapters, records: { places } });
  await pressControl('Add a place');
  return app;
}

async function savePlaceAs(name) {
  await enterText('Name', name);
  await pressControl('Save place');
}

describe('saving', () => {
  test('a name and four taps log a rated visit here and today', async () => {
    const { server } = await openAddForm();

    await pressControl('Cafe', 'radio');
    await pressControl('4 stars', 'radio');
    await savePlaceAs('Rooftop');

    expect(listServerPlaces(server)).toMatchObject([
      {
        ...LOCATIONS.yeonnam,
        name: 'Rooftop',
        category: 'cafe',
        status: 'visited',
        stars: 4,
        visitedAt: TODAY,
        createdBy: USER_ID,
      },
    ]);
  });

  test('a new claim is announced before saving', async () => {
    await openAddForm({ places: [createPlace(LOCATIONS.mangwon)] });

    expect(screen.getByText('Saving claims this dong')).toBeOnTheScreen();
  });

  test('invalid fields show their errors and nothing is saved', async () => {
    const { server } = await openAddForm();

    await pickDate('Visit date', '2026-01-16');
    await pressControl('Save place');

    expect(screen.getByText('Give the place a name.')).toBeOnTheScreen();
    expect(screen.getByText('A visit can’t be in the future.')).toBeOnTheScreen();
    expect(listServerPlaces(server)).toEqual([]);
  });

  test('a full disk loses no input', async () => {
    const { adapters, server } = await openAddForm();
    await pressControl('Grade S', 'radio');
    await enterText('Note', 'Corner table');
    const multiSet = jest.spyOn(adapters.storage, 'multiSet');
    multiSet.mockRejectedValue(new Error('database or disk is full'));

    await savePlaceAs('Rooftop');
    expect(screen.getByText(/Check that your phone has free space/)).toBeOnTheScreen();
    multiSet.mockRestore();
    await pressControl('Save place');

    expect(listServerPlaces(server)).toMatchObject([
      { name: 'Rooftop', grade: 'S', note: 'Corner table' },
    ]);
  });

  test('"Save and add another" keeps the date and location but not the rating', async () => {
    const { server } = await openAddForm();
    const keptFields = { ...LOCATIONS.yeonnam, visitedAt: '2024-05-08' };
    await pickDate('Visit date', keptFields.visitedAt);
    await pressControl('5 stars', 'radio');
    await enterText('Name', 'Lunch');

    await pressControl('Save and add another');
    await savePlaceAs('Dessert');

    expect(listServerPlaces(server)).toMatchObject([
      { ...keptFields, name: 'Lunch', stars: 5 },
      { ...keptFields, name: 'Dessert', stars: null },
    ]);
  });
});

describe('input', () => {
  test('the name input has no prop that interrupts Hangul composition', async () => {
    await openAddForm();

    await enterText('Name', '연ㄴ');

    const { value, defaultValue, maxLength } = screen.getByLabelText('Name').props;
    expect({ value, defaultValue, maxLength }).toEqual({ defaultValue: '' });
  });

  test('closing asks first after typing', async () => {
    await openAddForm();
    await enterText('Name', 'Rooftop');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the automatic location does not count as input', async () => {
    await openAddForm();

    await pressControl('Close');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });
});

describe('a same-named place within 100 m', () => {
  test('is logged as a revisit, with the name and category of its venue', async () => {
    const visit = createPlace({ name: 'Rooftop', category: 'cafe' });
    const { server } = await openAddForm({ places: [visit] });

    await savePlaceAs('rooftop');

    const { venueId, name, category } = visit;
    expect(listServerPlaces(server)[1]).toMatchObject({ venueId, name, category });
  });

  test('stays a separate venue when the offer is declined', async () => {
    const visit = createPlace();
    const { server } = await openAddForm({ places: [visit] });
    await enterText('Name', visit.name);

    await pressControl('Log as a revisit', 'switch');
    await pressControl('Save place');

    expect(listServerPlaces(server)[1].venueId).not.toBe(visit.venueId);
  });

  test('completes the wish that a suggestion names', async () => {
    const wish = createWish({ note: 'For day 700' });
    const { server } = await openAddForm({ places: [wish] });

    await pressControl(wish.name);
    await pressControl('Save place');

    expect(listServerPlaces(server)).toMatchObject([
      { id: wish.id, status: 'visited', wasWish: true, note: wish.note },
    ]);
  });
});

describe('the current position', () => {
  test.each([
    ['denied', PERMISSION_DENIED, /needs your permission/],
    ['switched off', { isServiceEnabled: async () => false }, /switched off/],
    ['approximate', APPROXIMATE_POSITION, /rough position/],
    ['timed out', { getCurrentPosition: () => new Promise(() => {}) }, /took too long/],
    ['failing', { getCurrentPosition: () => Promise.reject(new Error('no fix')) }, /couldn’t tell/],
  ])('is explained with a retry when %s', async (_description, location, expectedMessage) => {
    await openAddForm({ location });

    await advanceTime(POSITION_TIMEOUT_MS);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  test('leads to the system settings when blocked', async () => {
    const location = { requestPermission: async () => 'blocked' };
    const { adapters } = await openAddForm({ location });

    await pressControl('Open settings');

    expect(adapters.location.openSettings).toHaveBeenCalled();
  });

  test('is saved only after a check of the pin when approximate', async () => {
    const { server } = await openAddForm({ location: APPROXIMATE_POSITION });
    await savePlaceAs('Rooftop');
    expect(screen.getByText('Check the pin before saving.')).toBeOnTheScreen();

    await pressControl('Check the pin');
    await pressControl('Use this spot');
    await pressControl('Save place');

    expect(listServerPlaces(server)).toHaveLength(1);
  });

  test('does not replace a pin that was dropped before it arrived', async () => {
    let resolvePosition;
    const position = new Promise((resolve) => {
      resolvePosition = resolve;
    });
    await openAddForm({ location: { getCurrentPosition: () => position } });
    await pressControl('Drop a pin');
    const region = createRegionAround(LOCATIONS.mangwon, 0.01);
    fireEvent(screen.getByTestId('pin-map'), 'regionChangeComplete', region);
    await pressControl('Use this spot');

    resolvePosition({ ...LOCATIONS.yeonnam, accuracyMeters: 10 });
    await advanceTime();

    expect(screen.getByText('Mangwon-dong, Mapo-gu')).toBeOnTheScreen();
  });
});

describe('without location permission', () => {
  test('a press on the map moves the pin', async () => {
    await openAddForm({ location: PERMISSION_DENIED });
    await pressControl('Drop a pin');

    const coordinate = toCoordinate(LOCATIONS.cheongdam);
    fireEvent.press(screen.getByTestId('pin-map'), { nativeEvent: { coordinate } });

    expect(screen.getByText('Cheongdam-dong, Gangnam-gu')).toBeOnTheScreen();
  });

  test('an area result opens the pin picker in that area', async () => {
    const { server } = await openAddForm({ location: PERMISSION_DENIED });

    await pressControl('Search');
    await selectSearchResult('Mangwon-dong');
    await pressControl('Use this spot');
    await savePlaceAs('Galbi');

    expect(listServerPlaces(server)).toMatchObject([{ dongCode: LOCATIONS.mangwon.dongCode }]);
  });

  test.each([
    ['', 'Mingles'],
    ['Birthday dinner', 'Birthday dinner'],
  ])('a Michelin result with the typed name %j saves %j', async (typedName, expectedName) => {
    const { server } = await openAddForm({ location: PERMISSION_DENIED });
    await enterText('Name', typedName);

    await pressControl('Search');
    await selectSearchResult('Mingles');
    await pressControl('Save place');

    expect(listServerPlaces(server)).toMatchObject([
      { ...LOCATIONS.cheongdam, name: expectedName, michelinId: 'm001' },
    ]);
  });
});
