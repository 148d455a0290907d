import { screen, within } from '@testing-library/react-native';
import { buildRecordPath } from '../../domain/documentPaths.js';
import { buildEntryWish } from '../../domain/michelin/entryWishes.js';
import { MICHELIN_ENTRIES } from '../../domain/michelin/michelinEntries.js';
import { listServerPlaces } from '../support/placeScreens.js';
import {
  COUPLE_ID,
  createPlace,
  createWish,
  LOCATIONS,
  PARTNER_ID,
} from '../support/recordFactories.js';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp.js';

const [MINGLES] = MICHELIN_ENTRIES;

function createMinglesVisit(overrides) {
  return createPlace({
    ...LOCATIONS.cheongdam,
    name: 'Mingles',
    category: 'restaurant',
    michelinId: MINGLES.id,
    ...overrides,
  });
}

async function openSegment(segmentName, places = []) {
  const app = await renderApp({ records: { places } });
  await pressControl('Places', 'tab');
  await pressControl(segmentName, 'tab');
  return app;
}

describe('Our Michelin', () => {
  test('the first venue shows both verdicts when it is in the guide', async () => {
    await openSegment('Our Michelin', [createMinglesVisit({ stars: 4 })]);

    const card = within(screen.getByRole('button', { name: /Our number one/ }));

    expect(card.getByLabelText('4 stars')).toBeOnTheScreen();
    expect(card.getByLabelText('Three stars')).toBeOnTheScreen();
  });

  test('a category filter ranks only that category', async () => {
    await openSegment('Our Michelin', [
      createMinglesVisit({ stars: 5 }),
      createPlace({ stars: 3 }),
    ]);

    await pressControl('Cafe', 'checkbox');

    expect(screen.getByRole('button', { name: /Our number one/ })).toHaveTextContent(/Rooftop/);
  });

  test('the empty state leads to the form of an unrated visit', async () => {
    await openSegment('Our Michelin', [createPlace()]);

    await pressControl(/Rooftop pour-over/);

    expect(screen.getByDisplayValue('Rooftop pour-over')).toBeOnTheScreen();
  });

  test('the shared image has the first ten venues', async () => {
    const places = Array.from({ length: 11 }, () => createPlace({ stars: 5 }));
    const { adapters } = await openSegment('Our Michelin', places);

    await pressControl('Share our top ten');
    await pressControl('Share image');

    expect(screen.getByText('Our top 10')).toBeOnTheScreen();
    expect(adapters.sharing.shareViewImage).toHaveBeenCalledTimes(1);
  });
});

describe('Real Michelin', () => {
  test('a visited entry counts toward the progress and cannot be added to the wishlist', async () => {
    await openSegment('Real Michelin', [createMinglesVisit({ stars: 5, grade: 'S' })]);

    expect(screen.getByText('We’ve been to 1 of 232')).toBeOnTheScreen();
    expect(screen.getByLabelText('Grade S')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add to wishlist: Mingles')).toBeNull();
  });

  test('Undo removes an added wish', async () => {
    const { server } = await openSegment('Real Michelin');

    await pressControl('Add to wishlist: Mingles');
    await pressControl('Undo');

    expect(listServerPlaces(server)).toMatchObject([{ deleted: true }]);
  });

  test('one wish remains when the partner had added the same entry offline', async () => {
    const partnerWish = createWish(buildEntryWish(MINGLES, { language: 'ko', userId: PARTNER_ID }));
    const { server } = await openSegment('Real Michelin');
    await pressControl('Add to wishlist: Mingles');

    server.setDocument(buildRecordPath(COUPLE_ID, 'places', partnerWish.id), partnerWish);
    await advanceTime();
    await advanceTime();

    expect(listServerPlaces(server).filter(({ deleted }) => !deleted)).toEqual([partnerWish]);
  });

  test('the filter sheet counts the entries that pass the combined filters', async () => {
    await openSegment('Real Michelin');
    await pressControl('Starred', 'checkbox');

    await pressControl('Filters · 1');
    await pressControl('Busan', 'checkbox');

    expect(screen.getByLabelText('Show 4 places')).toBeOnTheScreen();
  });

  test('a search without matches says so', async () => {
    await openSegment('Real Michelin');

    await pressControl('Search');
    await enterText('Name, cuisine or area', 'zzzz');

    expect(screen.getByText('No places match')).toBeOnTheScreen();
  });

  test('sorting by distance shows distances from the current position', async () => {
    await openSegment('Real Michelin');

    await pressControl('Sort by');
    await pressControl(/Distance/, 'radio');

    expect(screen.getAllByText(/^[\d.]+ k?m$/)[0]).toHaveTextContent(/^\d+ m$/);
  });

  test('a denied location permission is explained and keeps the order by distinction', async () => {
    const { adapters } = await openSegment('Real Michelin');
    adapters.location.requestPermission.mockResolvedValue('denied');

    await pressControl('Sort by');
    await pressControl(/Distance/, 'radio');

    expect(screen.getByLabelText('Open settings')).toBeOnTheScreen();
    expect(screen.getByText('Mingles')).toBeOnTheScreen();
  });

  test('the comparison shows where the couple disagrees with the guide', async () => {
    await openSegment('Real Michelin', [createMinglesVisit({ stars: 2 })]);

    await pressControl('Compare');

    expect(screen.getByLabelText('Our average: 2.0 stars')).toBeOnTheScreen();
    expect(screen.getByText('Michelin liked it more')).toBeOnTheScreen();
  });
});

describe('an entry', () => {
  test.each([
    ['A visit claims a new dong', []],
    ['This dong is already ours', [createPlace(LOCATIONS.cheongdam)]],
  ])('says: %s', async (expectedText, places) => {
    await openSegment('Real Michelin', places);

    await pressControl(/밍글스/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['no place', []],
    ['a wish', [createMinglesVisit({ status: 'wish', visitedAt: null })]],
  ])('with %s becomes one linked visit after "We’ve been here"', async (_state, places) => {
    const { server } = await openSegment('Real Michelin', places);
    await pressControl(/밍글스/);

    await pressControl('We’ve been here');
    await pressControl(/^Save( place| visit)?$/);

    expect(listServerPlaces(server)).toMatchObject([{ status: 'visited', michelinId: MINGLES.id }]);
  });
});
