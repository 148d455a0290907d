import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { listServerPlaces, selectSearchResult } from '../support/placeScreens.js';
import { createPlace, createWish, LOCATIONS, PARTNER_ID } from '../support/recordFactories.js';
import { enterText, pickDate, pressControl, renderApp, TODAY } from '../support/renderApp.js';
import { receivePartnerWrite } from '../support/screenActions.js';

async function openPlacesTab(places) {
  const app = await renderApp({ records: { places } });
  await pressControl('Places', 'tab');
  return app;
}

/** Opens the detail of the first of `places`, which `rowName` identifies in its segment. */
async function openDetail(places, rowName = new RegExp(places[0].name)) {
  const app = await openPlacesTab(places);
  if (places[0].status === 'wish') {
    await pressControl('Wishlist', 'tab');
  }
  await pressControl(rowName);
  return app;
}

describe('the list', () => {
  const places = [
    createPlace({ name: 'Rooftop', category: 'cafe', grade: 'S' }),
    createPlace({ name: 'Kiosk', category: 'cafe', grade: 'B' }),
    createPlace({ name: 'Cellar', category: 'bar', grade: 'S', ...LOCATIONS.mangwon }),
    createWish({ name: 'Seaside', grade: 'A', stars: 4, ...LOCATIONS.haeundae }),
  ];

  test('the header shows no counts while records are still arriving', async () => {
    await renderApp({ couple: { jobId: 'unfinished-job' } });

    await pressControl('Places', 'tab');

    expect(screen.getByText('Getting your records')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing logged yet')).toBeNull();
  });

  test('the empty wishlist opens the form as a wish', async () => {
    await openPlacesTab([]);
    await pressControl('Wishlist', 'tab');

    await pressControl('Add your first place');

    expect(screen.getByRole('tab', { name: 'Wish' })).toBeSelected();
  });

  test('the category and grade filters combine', async () => {
    await openPlacesTab(places);

    await pressControl('Cafe', 'checkbox');
    await pressControl('All grades');
    await pressControl(/^Grade S/, 'radio');

    expect(screen.getByTestId('place-row')).toHaveTextContent(/Rooftop/);
  });

  test('filters that match nothing can be cleared', async () => {
    await openPlacesTab(places);
    await pressControl('Travel', 'checkbox');

    await pressControl('Clear filters');

    expect(screen.getAllByTestId('place-row')).toHaveLength(3);
  });

  test('the search field narrows the rows', async () => {
    await openPlacesTab(places);

    await pressControl('Search');
    await enterText('Name, note or area', '망원');

    expect(screen.getByTestId('place-row')).toHaveTextContent(/Cellar/);
  });

  test('the back button closes the search field on Android', async () => {
    await openPlacesTab(places);
    await pressControl('Search');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    const expectedButtonCount = Platform.OS === 'android' ? 1 : 0;
    expect(screen.queryAllByRole('button', { name: 'Search' })).toHaveLength(expectedButtonCount);
  });

  test('a wish shows its possible claim instead of its stored rating', async () => {
    await openPlacesTab(places);

    await pressControl('Wishlist', 'tab');

    expect(screen.getByTestId('place-row')).toHaveTextContent(/Would claim a new dong/);
    expect(screen.queryByLabelText(/4 stars|Grade A/)).toBeNull();
  });
});

describe('the detail', () => {
  test('names the partner who logged the place', async () => {
    await openDetail([createPlace({ createdBy: PARTNER_ID })]);

    expect(screen.getByText('Logged by Minjun')).toBeOnTheScreen();
  });

  test('the history opens another visit to the venue', async () => {
    const visit = createPlace();
    const olderVisit = createPlace({ venueId: visit.venueId, visitedAt: '2025-05-08' });
    await openDetail([visit, olderVisit], /2nd visit/);

    await pressControl(/May 8, 2025/);

    expect(screen.getByText('Thu, May 8, 2025')).toBeOnTheScreen();
  });

  test('directions fall back to the web when the map app is missing', async () => {
    const { adapters } = await openDetail([createPlace()]);
    adapters.sharing.openUrl.mockRejectedValueOnce(new Error('no application handles url'));

    await pressControl('Directions');
    await pressControl('Kakao Map');

    const schemes = adapters.sharing.openUrl.mock.calls.map(([url]) => url.split(':')[0]);
    expect(schemes).toEqual(['kakaomap', 'https']);
  });

  test('says so when the partner deletes the place', async () => {
    const place = createPlace();
    const { server } = await openDetail([place]);

    await receivePartnerWrite(server, 'places', { ...place, deleted: true });

    expect(screen.getByText('This place was deleted')).toBeOnTheScreen();
  });
});

describe('visits and wishes', () => {
  test('"Mark visited" converts the wish with a date and a rating', async () => {
    const { server } = await openDetail([createWish()]);

    await pressControl('Mark visited');
    await pickDate('Visit date', '2026-01-12');
    await pressControl('5 stars', 'radio');
    await pressControl('Save visit');

    expect(listServerPlaces(server)).toMatchObject([
      { status: 'visited', wasWish: true, visitedAt: '2026-01-12', stars: 5 },
    ]);
  });

  test('"Mark visited" on a wish area asks where the couple really went', async () => {
    const { server } = await openDetail([createWish({ isWishArea: true, ...LOCATIONS.mangwon })]);
    await pressControl('Mark visited');
    await enterText('Name', 'Noodle bar');
    await pressControl('Save visit');
    expect(screen.getByText('Choose the spot you really went to.')).toBeOnTheScreen();

    await pressControl('Use current location');
    await pressControl('Save visit');

    expect(listServerPlaces(server)).toMatchObject([
      { ...LOCATIONS.yeonnam, name: 'Noodle bar', status: 'visited', isWishArea: false },
    ]);
  });

  test('"Visit again" adds a visit to the venue and leaves the first unchanged', async () => {
    const visit = createPlace();
    const { server } = await openDetail([visit]);

    await pressControl('Visit again');
    await pressControl('Save visit');

    expect(listServerPlaces(server)).toMatchObject([
      visit,
      { venueId: visit.venueId, visitedAt: TODAY },
    ]);
  });

  test('"Move to wishlist" keeps the rating and the date stored', async () => {
    const storedFields = { grade: 'A', stars: 4, visitedAt: '2026-01-10' };
    const { server } = await openDetail([createPlace(storedFields)]);

    await pressControl('Move to wishlist');
    await pressControl('Move');

    expect(listServerPlaces(server)).toMatchObject([{ ...storedFields, status: 'wish' }]);
  });
});

describe('editing', () => {
  test('the name, category and location change for every visit, the rating for one', async () => {
    const visit = createPlace();
    const olderVisit = createPlace({ venueId: visit.venueId, visitedAt: '2025-05-08' });
    const { server } = await openDetail([visit, olderVisit], /2nd visit/);
    await pressControl('Edit');

    await enterText('Name', 'Cellar');
    await pressControl('Bar', 'radio');
    await pressControl('3 stars', 'radio');
    await pressControl('Change location');
    await selectSearchResult('Mangwon-dong');
    await pressControl('Use this spot');
    await pressControl('Save changes');

    const venueFields = { name: 'Cellar', category: 'bar', dongCode: LOCATIONS.mangwon.dongCode };
    expect(listServerPlaces(server)).toMatchObject([
      { ...venueFields, stars: 3 },
      { ...venueFields, stars: null },
    ]);
  });

  test('saving an unchanged form writes nothing', async () => {
    const place = createPlace();
    const { server } = await openDetail([place]);

    await pressControl('Edit');
    await pressControl('Save changes');

    expect(listServerPlaces(server)).toEqual([place]);
  });

  test.each([
    ['keeps the note that the partner wrote', { note: 'Theirs' }, { note: 'Theirs' }],
    ['restores the place that the partner deleted', { deleted: true }, { deleted: false }],
  ])('saving %s meanwhile', async (_description, partnerChanges, expectedFields) => {
    const place = createPlace();
    const { server } = await openDetail([place]);
    await pressControl('Edit');
    await enterText('Name', 'Cellar');

    await receivePartnerWrite(server, 'places', { ...place, ...partnerChanges });
    await pressControl('Save changes');

    expect(listServerPlaces(server)).toMatchObject([{ name: 'Cellar', ...expectedFields }]);
  });
});

describe('deleting', () => {
  test('the confirmation names the claim that will be lost', async () => {
    await openDetail([createPlace(), createPlace({ name: 'Cellar', ...LOCATIONS.mangwon })]);

    await pressControl('Delete');

    expect(screen.getByText(/only visit in Yeonnam-dong/)).toBeOnTheScreen();
  });

  test('Undo returns the place to the list', async () => {
    await openDetail([createPlace()]);
    await pressControl('Delete');
    await pressControl('Delete');
    expect(screen.queryByTestId('place-row')).toBeNull();

    await pressControl('Undo');

    expect(screen.getByTestId('place-row')).toBeOnTheScreen();
  });
});
