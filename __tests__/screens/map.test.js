import { screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { View } from 'react-native';
import Supercluster from 'supercluster';
import { getLayerRegion } from '../../domain/map/viewport.js';
import { findMichelinEntry } from '../../domain/michelin/michelinEntries.js';
import { createSeoulPlaces } from '../support/createSeoulPlaces.js';
import { createTestAdapters } from '../support/createTestAdapters.js';
import {
  fireMapEvent,
  longPressMap,
  moveMap,
  pressMap,
  pressMarker,
} from '../support/mapEvents.js';
import { createPlace, createWish, LOCATIONS } from '../support/recordFactories.js';
import { enterText, pressControl, renderApp } from '../support/renderApp.js';
import { receivePartnerWrite } from '../support/screenActions.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const { yeonnam, mangwon, cheongdam, haeundae, tokyo } = LOCATIONS;
const PLACE_NAME = 'Rooftop pour-over';

function renderMap(places = [], adapters) {
  return renderApp({ records: { places }, adapters });
}

async function saveVisit(location, buttonName = 'Save place') {
  await longPressMap(location);
  await enterText('Name', 'Night market');
  await pressControl(buttonName);
}

function listShadedAreaCodes() {
  const polygons = screen.queryAllByTestId(/^claimed-area-/);
  return [...new Set(polygons.map(({ props }) => props.testID.split('-').at(-1)))];
}

function getCameraRegion({ maps }) {
  return maps.animateToRegion.mock.lastCall[0];
}

describe('claims', () => {
  test.each([
    ['moving a place within Seoul', {}, mangwon, [mangwon.dongCode], '1 / 467'],
    ['moving a place abroad', {}, tokyo, [], '0 / 467'],
    ['converting a place to a wish', {}, { status: 'wish' }, [], '0 / 467'],
    ['deleting a place', {}, { deleted: true }, [], '0 / 467'],
    ['restoring a place', { deleted: true }, { deleted: false }, [yeonnam.dongCode], '1 / 467'],
  ])(
    '%s updates the shading and the counter',
    async (_title, fields, changes, expectedCodes, expectedCount) => {
      const place = createPlace(fields);
      const { server } = await renderMap([place]);

      await receivePartnerWrite(server, 'places', { ...place, ...changes });

      expect(listShadedAreaCodes()).toEqual(expectedCodes);
      expect(screen.getByText(expectedCount)).toBeOnTheScreen();
    },
  );

  test('a first visit is celebrated with the new counts and a haptic', async () => {
    await renderMap([createPlace()]);
    Haptics.notificationAsync.mockClear();

    await saveVisit(haeundae);

    expect(screen.getByText('Our 1st neighbourhood in Busan')).toBeOnTheScreen();
    expect(screen.getByText('2 / 17')).toBeOnTheScreen();
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('"Save and add another" celebrates in a toast', async () => {
    await renderMap();

    await saveVisit(yeonnam, 'Save and add another');

    expect(screen.getByText('Yeonnam-dong is ours!')).toBeOnTheScreen();
    expect(screen.queryByText('See it on the map')).toBeNull();
  });

  test('a downloaded visit is not celebrated', async () => {
    const { server } = await renderMap();

    await receivePartnerWrite(server, 'places', createPlace());

    expect(screen.getByText('1 / 467')).toBeOnTheScreen();
    expect(screen.queryByText(/is ours/)).toBeNull();
  });
});

describe('rendering cost', () => {
  test('a new place re-renders only its own polygon and marker', async () => {
    const adapters = createTestAdapters();
    const Overlay = jest.fn((props) => <View {...props} />);
    Object.assign(adapters.maps, { Polygon: Overlay, Marker: Overlay });
    const { server } = await renderMap(createSeoulPlaces(100), adapters);
    Overlay.mockClear();

    await receivePartnerWrite(
      server,
      'places',
      createPlace({ ...cheongdam, venueId: 'new-venue' }),
    );

    const renderedIds = Overlay.mock.calls.map(([props]) => props.testID ?? props.identifier);
    expect(renderedIds).toEqual([`claimed-area-${cheongdam.dongCode}`, 'new-venue']);
  });

  test('a save does not rebuild the cluster index while the form covers the map', async () => {
    await renderMap([createPlace()]);
    const loadIndex = jest.spyOn(Supercluster.prototype, 'load');

    await saveVisit(mangwon, 'Save and add another');
    expect(loadIndex).not.toHaveBeenCalled();

    await pressControl('Close');
    expect(loadIndex).toHaveBeenCalledTimes(1);
  });
});

describe('camera', () => {
  test('the Korea layer moves the camera and counts regions', async () => {
    const { adapters } = await renderMap([createPlace(), createPlace(haeundae)]);

    await pressControl('Korea', 'tab');

    expect(getCameraRegion(adapters)).toEqual(getLayerRegion('korea'));
    expect(screen.getByText('2 / 17')).toBeOnTheScreen();
  });

  test('the layer and the Michelin toggle survive a restart', async () => {
    const { adapters } = await renderMap();
    await pressControl('Korea', 'tab');
    await pressControl('Michelin pins', 'switch');

    screen.unmount();
    await renderMap([], adapters);

    expect(screen.getByRole('tab', { name: 'Korea' })).toBeSelected();
    expect(screen.getByRole('switch', { name: 'Michelin pins' })).toBeChecked();
  });

  test('a search result is shown again when Android has recreated the native map', async () => {
    const { adapters } = await renderMap([createPlace(haeundae)]);
    await pressControl(/Search the map/);
    await enterText('Place, station or dong', 'Rooftop');
    await pressControl(/Rooftop/);
    adapters.maps.animateToRegion.mockClear();

    await fireMapEvent('mapReady');

    expect(getCameraRegion(adapters).longitude).toBe(haeundae.lng);
  });

  test('"My location" moves the camera to the current position', async () => {
    const { adapters } = await renderMap();

    await pressControl('My location');

    expect(getCameraRegion(adapters)).toMatchObject({
      latitude: yeonnam.lat,
      longitude: yeonnam.lng,
    });
  });

  test('"My location" explains a denied permission', async () => {
    const { adapters } = await renderMap();
    adapters.location.requestPermission.mockResolvedValue('denied');

    await pressControl('My location');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('a pressed pin moves clear of its card', async () => {
    const { adapters } = await renderMap([createPlace()]);
    const center = { ...yeonnam, lat: yeonnam.lat + 0.004 };
    await moveMap(center, 0.01);

    await pressMarker(PLACE_NAME);

    expect(getCameraRegion(adapters).latitude).toBeLessThan(center.lat);
  });

  test('a cluster zooms in on its pins', async () => {
    const { adapters } = await renderMap([createPlace(), createPlace(mangwon)]);

    await pressMarker('2 places');

    expect(getCameraRegion(adapters).longitudeDelta).toBeLessThan(0.05);
  });
});

describe('cards and sheets', () => {
  test('a place in the guide shows both verdicts', async () => {
    await renderMap([createPlace({ michelinId: 'm001', stars: 4 })]);

    await pressMarker(PLACE_NAME);

    expect(screen.getByLabelText('4 stars')).toBeOnTheScreen();
    expect(screen.getByLabelText('Three stars')).toBeOnTheScreen();
  });

  test.each([
    ['a press on the map closes', undefined, 0],
    ['a press that bubbled from the marker keeps', 'marker-press', 1],
    ['a press that bubbled from a polygon keeps', 'polygon-press', 1],
  ])('%s the card', async (_title, action, expectedCardCount) => {
    await renderMap([createPlace()]);
    await pressMarker(PLACE_NAME);

    await pressMap(yeonnam, action);

    expect(screen.queryAllByText('Visit again')).toHaveLength(expectedCardCount);
  });

  test('the card closes when the partner deletes its place', async () => {
    const place = createPlace();
    const { server } = await renderMap([place]);
    await pressMarker(PLACE_NAME);

    await receivePartnerWrite(server, 'places', { ...place, deleted: true });

    expect(screen.getByText('Where next?')).toBeOnTheScreen();
  });

  test.each(['m012', 'm216'])('entry %s opens although it shares its coordinates', async (id) => {
    const entry = findMichelinEntry(id);
    await renderMap();
    await moveMap(entry, 0.0001);
    await pressControl('Michelin pins', 'switch');

    await pressMarker(/^\d places$/);
    await pressControl(new RegExp(entry.nameEn));

    expect(screen.getByText(entry.nameEn)).toBeOnTheScreen();
    expect(screen.getByText('Add to wishlist')).toBeOnTheScreen();
  });

  test("an area's sheet has its first visit, wishes and Michelin entries", async () => {
    await renderMap([createPlace(cheongdam), createWish({ ...cheongdam, name: 'Gallery' })]);

    await pressMap(cheongdam);

    const sheet = within(screen.getByLabelText('Cheongdam-dong'));
    expect(sheet.getByText('First visit Jan 10, 2026')).toBeOnTheScreen();
    expect(sheet.getByText('Gallery')).toBeOnTheScreen();
    expect(sheet.getByText('Mingles')).toBeOnTheScreen();
  });

  test('"Add a place here" opens the form in the pressed dong', async () => {
    await renderMap();
    await pressMap(mangwon);

    await pressControl('Add a place here');

    expect(screen.getByText('Mangwon-dong, Mapo-gu')).toBeOnTheScreen();
  });
});
