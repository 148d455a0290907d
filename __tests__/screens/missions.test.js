import { act, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { buildRecordPath } from '../../domain/documentPaths.js';
import { COMPLETION_DELAY_MS } from '../../services/missionCompletion.js';
import { COUPLE_ID, createMission, createPlace, LOCATIONS } from '../support/recordFactories.js';
import { advanceTime, enterText, pickDate, pressControl, renderApp } from '../support/renderApp.js';
import { receivePartnerWrite } from '../support/screenActions.js';
import { USER } from '../support/seedFakeCouple.js';

const CELEBRATION_TITLE = 'Mission complete!';
const builtInMission = createMission({ templateId: 'dongsMonth', title: '새 동네 2곳 가기' });

async function openMissions(records, options) {
  const app = await renderApp({ records, ...options });
  await pressControl('Together', 'tab');
  await pressControl('See all missions');
  return app;
}

test('a template becomes an active mission with its days left', async () => {
  await openMissions();

  await pressControl(/^2 new dongs/);
  await pressControl('Start mission');

  expect(screen.getByText('1 active · 0 completed')).toBeOnTheScreen();
  expect(screen.getByText('16 days left')).toBeOnTheScreen();
});

test('the celebration of a goal that was already reached hides the start toast', async () => {
  await openMissions({ places: [createPlace(), createPlace(LOCATIONS.mangwon)] });
  await pressControl(/^2 new dongs/);

  await pressControl('Start mission');
  await advanceTime(COMPLETION_DELAY_MS);

  expect(screen.getByText(CELEBRATION_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Mission started', { includeHiddenElements: true })).toBeNull();
});

test('a solo user creates and completes a manual mission while offline', async () => {
  const { adapters } = await openMissions({}, { members: [USER] });
  await pressControl('New mission');
  await enterText('Title', 'Watch 2 sunsets');
  await enterText('Target', '2');
  act(() => adapters.connectivity.setOnline(false));
  await pressControl('Start mission');

  await pressControl('Watch 2 sunsets: Increase');
  await pressControl('Watch 2 sunsets: Increase');
  await pressControl('Hooray');

  expect(screen.getByText('Completed Jan 15, 2026')).toBeOnTheScreen();
});

test('the form explains each invalid field', async () => {
  await openMissions();
  await pressControl('New mission');
  await enterText('Target', '101');
  await pickDate('Starts', '2026-03-01');

  await pressControl('Start mission');

  expect(screen.getByText('Give it a title.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 1 to 100.')).toBeOnTheScreen();
  expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
});

test('a built-in title follows an edited target', async () => {
  await openMissions({ missions: [builtInMission] });
  await pressControl(/2 new dongs this month/);
  await pressControl('Edit mission');

  await enterText('Target', '5');
  await pressControl('Save changes');

  expect(screen.getByText('5 new dongs this month')).toBeOnTheScreen();
});

test('saving without a change writes nothing', async () => {
  const { server } = await openMissions({ missions: [builtInMission] });
  await pressControl(/2 new dongs this month/);
  await pressControl('Edit mission');

  await pressControl('Save changes');

  const path = buildRecordPath(COUPLE_ID, 'missions', builtInMission.id);
  expect(server.getDocument(path)).toEqual(builtInMission);
});

test('a built-in mission can take a title of its own', async () => {
  await openMissions({ missions: [builtInMission] });
  await pressControl(/2 new dongs this month/);
  await pressControl('Edit mission');

  await pressControl('Change title or type');
  await enterText('Title', 'Explore Mapo');
  await pressControl('Save changes');

  expect(screen.getByText('Explore Mapo')).toBeOnTheScreen();
});

test('each partner reads a built-in title in their own language', async () => {
  const missions = [{ ...builtInMission, title: '2 new dongs' }];

  await useLocales.withImplementation(
    () => [{ languageCode: 'ko' }],
    async () => {
      await renderApp({ records: { missions } });
      await pressControl('우리', 'tab');
    },
  );

  expect(screen.getByText('새 동네 2곳 가기')).toBeOnTheScreen();
});

test('at midnight after its last day a mission expires and names its month', async () => {
  await openMissions({ missions: [builtInMission] }, { now: new Date('2026-01-31T23:59:55') });
  expect(screen.getByText('Last day')).toBeOnTheScreen();

  await advanceTime(5000);

  expect(screen.getByText('2 new dongs in January 2026')).toBeOnTheScreen();
  expect(screen.getByText('Ended Jan 31')).toBeOnTheScreen();
});

test('Try again starts the same goal in the current period, once', async () => {
  await openMissions({ missions: [builtInMission] }, { now: new Date('2026-02-10T12:00') });

  await pressControl(/^Try again/);

  expect(screen.getByText('2 new dongs this month')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('the detail lists only the visits that counted', async () => {
  const places = [
    createPlace({ name: 'Market stall', ...LOCATIONS.mangwon }),
    createPlace({ name: 'Old favourite', visitedAt: '2025-06-01' }),
    createPlace({ name: 'Old favourite' }),
  ];
  await openMissions({ missions: [builtInMission], places });

  await pressControl(/2 new dongs this month/);

  expect(screen.getByText('Market stall')).toBeOnTheScreen();
  expect(screen.queryByText('Old favourite')).toBeNull();
});

test('deleting a mission returns to the list without it', async () => {
  await openMissions({ missions: [builtInMission] });
  await pressControl(/2 new dongs this month/);

  await pressControl('Delete mission');
  await pressControl('Delete');

  expect(screen.getByText('0 active · 0 completed')).toBeOnTheScreen();
});

test('the detail explains a deletion by the partner', async () => {
  const { server } = await openMissions({ missions: [builtInMission] });
  await pressControl(/2 new dongs this month/);

  await receivePartnerWrite(server, 'missions', { ...builtInMission, deleted: true });

  expect(screen.getByText('This mission was deleted')).toBeOnTheScreen();
});

test('a visit by the partner completes a mission, which is celebrated once', async () => {
  const { server } = await openMissions({ missions: [builtInMission], places: [createPlace()] });

  await receivePartnerWrite(server, 'places', createPlace(LOCATIONS.mangwon));
  await advanceTime(COMPLETION_DELAY_MS);
  await pressControl('Hooray');
  await receivePartnerWrite(server, 'missions', createMission({ type: 'custom' }));
  await advanceTime(COMPLETION_DELAY_MS);

  expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
  expect(screen.getByText('1 active · 1 completed')).toBeOnTheScreen();
});

test('a completion from before the first launch is not celebrated', async () => {
  const completion = { state: 'completed', progress: 2, completedAt: Date.UTC(2026, 0, 10) };

  await renderApp({ records: { missions: [createMission(completion)] } });
  await advanceTime(COMPLETION_DELAY_MS);

  expect(screen.queryByText(CELEBRATION_TITLE)).toBeNull();
});
