import { openCelebrationLog } from '../../../services/missionCelebrations.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { createMission, USER_ID } from '../../support/recordFactories.js';

const mission = createMission({ state: 'completed', completedAt: 200 });
let storage;

function openLog(nowMs, membershipKey = 'solo') {
  return openCelebrationLog({ storage, userId: USER_ID, membershipKey, nowMs });
}

beforeEach(() => {
  storage = createMemoryStorage();
});

test('yields a completion once, even to concurrent calls', async () => {
  const log = await openLog(100);

  const results = await Promise.all([[mission], [mission]].map(log.takeUncelebrated));

  expect(results).toEqual([[mission], []]);
});

test('does not yield a completion again after a restart', async () => {
  await (await openLog(100)).takeUncelebrated([mission]);

  const log = await openLog(300);

  expect(await log.takeUncelebrated([mission])).toEqual([]);
});

test('yields a completion that happened while the app was closed', async () => {
  await openLog(100);

  const log = await openLog(300);

  expect(await log.takeUncelebrated([mission])).toEqual([mission]);
});

test('skips the history that a new phone downloads', async () => {
  const log = await openLog(300);

  expect(await log.takeUncelebrated([mission])).toEqual([]);
});

test('skips the history that a new partner brings', async () => {
  await openLog(100);

  const log = await openLog(300, 'paired');

  expect(await log.takeUncelebrated([mission])).toEqual([]);
});

test('restarts an unreadable log', async () => {
  await openLog(100);
  storage.values.forEach((_, key) => storage.values.set(key, '{'));

  const log = await openLog(150);

  expect(await log.takeUncelebrated([mission])).toEqual([mission]);
});
