import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { listDongCodes } from '../../domain/areas/areaCatalog.js';
import { SPIN_DURATION_MS } from '../../domain/rouletteWheel.js';
import { listServerRecords } from '../support/placeScreens.js';
import {
  createPlace,
  createSpin,
  createWish,
  LOCATIONS,
  PARTNER_ID,
} from '../support/recordFactories.js';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp.js';
import { USER } from '../support/seedFakeCouple.js';

const { cheongdam } = LOCATIONS;
const CHEONGDAM_RANDOM_NUMBER =
  (listDongCodes().indexOf(cheongdam.dongCode) + 0.5) / listDongCodes().length;

async function openRoulette(options) {
  const app = await renderApp(options);
  await pressControl('Where next?');
  return app;
}

/** Spins with the random number that selects Cheongdam-dong from the whole country. */
async function spinWheel() {
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(CHEONGDAM_RANDOM_NUMBER);
  fireEvent.press(screen.getByRole('button', { name: 'Spin' }));
  randomSpy.mockRestore();
  await finishSpin();
}

async function finishSpin() {
  await advanceTime(SPIN_DURATION_MS);
  await advanceTime();
}

function getResult() {
  return within(screen.getByTestId('roulette-result'));
}

test('a solo user gets a dong, its region and its claim status while offline', async () => {
  const { adapters } = await openRoulette({ members: [USER] });
  act(() => adapters.connectivity.setOnline(false));

  await spinWheel();

  expect(getResult().getByText('Cheongdam-dong')).toBeOnTheScreen();
  expect(getResult().getByText('Gangnam-gu, Seoul')).toBeOnTheScreen();
  expect(getResult().getByText('Not claimed yet')).toBeOnTheScreen();
});

test('the result of a claimed dong shows its wishes and Michelin entries', async () => {
  const places = [createPlace(cheongdam), createWish({ ...cheongdam, name: 'Jazz bar' })];
  await openRoulette({ records: { places } });

  await spinWheel();

  expect(getResult().getByText(/1 visit/)).toBeOnTheScreen();
  expect(screen.getByText('Jazz bar')).toBeOnTheScreen();
  expect(screen.getByText('Mingles')).toBeOnTheScreen();
});

test('a spin does not repeat the latest result of the partner', async () => {
  const spins = [createSpin(), createSpin({ dongCode: cheongdam.dongCode, spunBy: PARTNER_ID })];
  await openRoulette({ records: { spins } });

  await spinWheel();

  expect(getResult().queryByText('Cheongdam-dong')).toBeNull();
});

test('a chosen region narrows the draw', async () => {
  await openRoulette();
  await pressControl('Choose a region', 'radio');
  await pressControl('Busan', 'radio');

  await spinWheel();

  expect(screen.getByText('One of 192 neighbourhoods')).toBeOnTheScreen();
  expect(getResult().getByText(/, Busan$/)).toBeOnTheScreen();
});

test.each([
  ['a flick', 900, 1],
  ['a slow drag', 50, 0],
])('%s at %d points per second makes %d spins', async (_, velocityX, expectedSpinCount) => {
  const { server } = await openRoulette();
  const layout = { width: 300 };
  fireEvent(screen.getByLabelText('Roulette wheel'), 'layout', { nativeEvent: { layout } });
  await advanceTime();

  fireGestureHandler(getByGestureTestId('wheel-drag'), [
    { x: 150, y: 20, velocityX, velocityY: 0 },
  ]);
  await finishSpin();

  expect(listServerRecords(server, 'spins')).toHaveLength(expectedSpinCount);
});

test('the wheel plays a haptic tick for each segment that passes', async () => {
  await openRoulette();
  const selectionSpy = jest.spyOn(
    Haptics,
    Platform.select({ ios: 'selectionAsync', android: 'performAndroidHapticsAsync' }),
  );

  await spinWheel();

  expect(selectionSpy.mock.calls.length).toBeGreaterThanOrEqual(40);
});

test('saving creates a wish area with the note and marks the spin', async () => {
  const { server } = await openRoulette();
  await spinWheel();

  await pressControl('Save to wishlist');
  await enterText('Note', ' Gallery walk ');
  await pressControl('Save');

  expect(listServerRecords(server, 'places')).toMatchObject([
    { status: 'wish', isWishArea: true, dongCode: cheongdam.dongCode, note: 'Gallery walk' },
  ]);
  expect(listServerRecords(server, 'spins')).toMatchObject([{ saved: true }]);
  expect(screen.getByRole('button', { name: 'See our wish' })).toBeOnTheScreen();
});

test('a failed save keeps the sheet open and shows an error', async () => {
  const { adapters } = await openRoulette({ records: { spins: [createSpin()] } });
  await pressControl('Save Yeonnam-dong to wishlist');
  jest.spyOn(adapters.storage, 'multiSet').mockRejectedValue(new Error('disk is full'));

  await pressControl('Save');

  expect(screen.getByText(/Couldn’t save/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
});

test('closing the sheet with a typed note asks first', async () => {
  await openRoulette({ records: { spins: [createSpin()] } });
  await pressControl('Save Yeonnam-dong to wishlist');
  await enterText('Note', 'Gallery walk');

  await pressControl('Close');

  expect(
    screen.getByText('Discard your changes?', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('the history shows who spun what, newest first', async () => {
  const spins = [createSpin(), createSpin({ dongCode: cheongdam.dongCode, spunBy: PARTNER_ID })];
  await openRoulette({ records: { spins } });

  await pressControl('Past spins');

  const [newestRow, oldestRow] = screen.getAllByRole('button', { name: /, Seoul/ });
  expect(newestRow).toHaveTextContent(/Cheongdam-dong.*Minjun/);
  expect(oldestRow).toHaveTextContent(/Yeonnam-dong.*Jiwoo/);
});
