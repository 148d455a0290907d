import { MISSION_TYPES } from '../../../constants/records.js';
import { computeClaims } from '../../../domain/claims.js';
import {
  buildMissionFormValues,
  createMissionFormSchema,
  parseTarget,
  pickMissionChanges,
} from '../../../domain/missions/missionForm.js';
import { getCalendarPeriod, getRetryPeriod } from '../../../domain/missions/periods.js';
import { listAvailableTemplates, MISSION_TEMPLATES } from '../../../domain/missions/templates.js';
import {
  buildCounterChanges,
  canRetryMission,
  evaluateMission,
  listAdvancedMissions,
  listCountedVisits,
} from '../../../domain/missions.js';
import { createMission, createPlace, LOCATIONS } from '../../support/recordFactories.js';

const { mangwon, cheongdam, haeundae, tokyo } = LOCATIONS;
const TODAY = '2026-01-15';

// The factories' defaults are 2 new dongs in January 2026, and a visit to Yeonnam-dong on its 10th.
function computeProgress(missionFields, places) {
  return evaluateMission(createMission(missionFields), { places, today: TODAY }).progress;
}

describe('progress', () => {
  test.each([
    ['2025-12-31', 0],
    ['2026-01-01', 1],
    ['2026-01-31', 1],
    ['2026-02-01', 0],
  ])('a first visit on %s adds %d new dongs to January', (visitedAt, expectedProgress) => {
    expect(computeProgress({}, [createPlace({ visitedAt })])).toBe(expectedProgress);
  });

  test('a revisit of a dong claimed before the period adds no new dong', () => {
    expect(computeProgress({}, [createPlace(), createPlace({ visitedAt: '2025-06-01' })])).toBe(0);
  });

  test('two visits to one new dong count once', () => {
    expect(computeProgress({}, [createPlace(), createPlace()])).toBe(1);
  });

  test('newDongs counts the whole country but nothing abroad', () => {
    expect(computeProgress({}, [createPlace(haeundae), createPlace(tokyo)])).toBe(1);
  });

  test('newRegions ignores a new dong in a claimed region', () => {
    const places = [{ visitedAt: '2025-06-01' }, mangwon, haeundae].map(createPlace);

    expect(computeProgress({ type: 'newRegions' }, places)).toBe(1);
  });

  test('visits counts revisits and visits abroad', () => {
    const places = [mangwon, mangwon, tokyo].map(createPlace);

    expect(computeProgress({ type: 'visits', target: 5 }, places)).toBe(3);
  });

  test('wishCompleted counts only visits that were wishes', () => {
    const places = [createPlace({ wasWish: true }), createPlace()];

    expect(computeProgress({ type: 'wishCompleted' }, places)).toBe(1);
  });

  test('custom uses the stored counter and ignores places', () => {
    expect(computeProgress({ type: 'custom', target: 5, progress: 3 }, [createPlace()])).toBe(3);
  });

  test.each(MISSION_TYPES)('%s ignores wishes and deleted visits', (type) => {
    const places = [
      createPlace({ wasWish: true, status: 'wish' }),
      createPlace({ wasWish: true, deleted: true }),
    ];

    expect(computeProgress({ type }, places)).toBe(0);
  });
});

describe('state', () => {
  test.each([
    ['2026-01-31', 'active'],
    ['2026-02-01', 'expired'],
  ])('an unfinished January mission on %s is %s', (today, expectedState) => {
    expect(evaluateMission(createMission(), { places: [], today }).state).toBe(expectedState);
  });

  test('an expired mission completes when visits inside its period arrive late', () => {
    const inputs = { places: [mangwon, cheongdam].map(createPlace), today: '2026-03-01' };

    expect(evaluateMission(createMission(), inputs).state).toBe('completed');
  });

  test('a stored completion survives the deletion of its visits', () => {
    const completion = { state: 'completed', progress: 2, completedAt: 1000 };
    const inputs = { places: [], today: '2026-03-01' };

    expect(evaluateMission(createMission(completion), inputs)).toEqual(completion);
  });

  test('completedAt is the time of the save that reached the target', () => {
    const mission = createMission({ type: 'visits', updatedAt: 100 });
    const places = [900, 200, 500].map((updatedAt) => createPlace({ updatedAt }));

    expect(evaluateMission(mission, { places, today: TODAY }).completedAt).toBe(500);
  });
});

describe('counted visits', () => {
  test('are the oldest ones, up to the target', () => {
    const places = ['2026-01-12', '2026-01-03', '2026-01-07'].map((visitedAt) =>
      createPlace({ visitedAt }),
    );

    const visits = listCountedVisits(createMission({ type: 'visits' }), { places });

    expect(visits).toEqual([places[1], places[2]]);
  });

  test('a visit advances no mission that was already completed or that it does not count for', () => {
    const visit = createPlace({ updatedAt: 500 });
    const advanced = [createMission(), createMission({ state: 'completed', completedAt: 500 })];
    const missions = [
      ...advanced,
      createMission({ state: 'completed', completedAt: 400 }),
      createMission({ type: 'wishCompleted' }),
    ];

    expect(listAdvancedMissions(missions, { visit, claims: computeClaims([visit]) })).toEqual(
      advanced,
    );
  });
});

describe('counter', () => {
  test.each([
    ['stops at zero', { progress: 0 }, -1, { progress: 0 }],
    [
      'completes at the target',
      { progress: 1 },
      1,
      { progress: 2, state: 'completed', completedAt: 7 },
    ],
    ['is final once completed', { progress: 2, state: 'completed' }, -1, {}],
  ])('%s', (_, fields, step, expectedChanges) => {
    const mission = createMission({ type: 'custom', ...fields });

    expect(buildCounterChanges(mission, { step, nowMs: 7 })).toEqual(expectedChanges);
  });
});

describe('periods', () => {
  test.each([
    ['week', '2026-01-04', '2025-12-29', '2026-01-04'],
    ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['season', '2026-01-31', '2025-12-01', '2026-02-28'],
    ['season', '2027-12-31', '2027-12-01', '2028-02-29'],
    ['season', '2026-05-31', '2026-03-01', '2026-05-31'],
    ['year', '2026-07-01', '2026-01-01', '2026-12-31'],
  ])('the %s of %s runs from %s to %s', (unit, date, periodStart, periodEnd) => {
    expect(getCalendarPeriod(unit, date)).toEqual({ periodStart, periodEnd });
  });

  test('a retry of a calendar month takes the current month', () => {
    const expectedPeriod = { periodStart: '2026-02-01', periodEnd: '2026-02-28' };

    expect(getRetryPeriod(createMission(), '2026-02-10')).toEqual(expectedPeriod);
  });

  test('a retry of any other period keeps its length and starts today', () => {
    const period = { periodStart: '2026-01-03', periodEnd: '2026-01-12' };
    const expectedPeriod = { periodStart: '2026-02-10', periodEnd: '2026-02-19' };

    expect(getRetryPeriod(period, '2026-02-10')).toEqual(expectedPeriod);
  });

  test('only the latest attempt at a goal can be retried', () => {
    const missions = ['2026-01-31', '2026-02-28'].map((periodEnd) =>
      createMission({ state: 'expired', periodEnd }),
    );

    expect(missions.map((mission) => canRetryMission(mission, missions))).toEqual([false, true]);
  });
});

describe('templates', () => {
  test('cover every mission type', () => {
    expect(new Set(MISSION_TEMPLATES.map(({ type }) => type))).toEqual(new Set(MISSION_TYPES));
  });

  test.each([
    ['2026-01-31', false],
    ['2026-02-01', true],
  ])('on %s the availability of a template used in January is %s', (today, isAvailable) => {
    const templates = listAvailableTemplates([createMission({ templateId: 'dongsMonth' })], today);

    expect(templates.some(({ id }) => id === 'dongsMonth')).toBe(isAvailable);
  });
});

describe('form', () => {
  const mission = createMission();
  const values = buildMissionFormValues(mission, TODAY);
  const schema = createMissionFormSchema(mission, TODAY);

  test.each([
    ['1', 1],
    [' 100 ', 100],
    ['１２', 12],
    ...['', '0', '101', '-3', '2.5', '1e1', '3²', 'two'].map((text) => [text, null]),
  ])('parses the target "%s" as %s', (text, expectedTarget) => {
    expect(parseTarget(text)).toBe(expectedTarget);
  });

  test.each([
    ['title', '   '],
    ['target', '0'],
    ['periodEnd', '2025-12-31'],
  ])('reports an error on %s when it is "%s"', (field, value) => {
    const { error } = schema.safeParse({ ...values, [field]: value });

    expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
  });

  test.each([
    ['visits', true],
    ['custom', false],
  ])('a past period with the type %s is valid: %s', (type, isValid) => {
    expect(schema.safeParse({ ...values, type, periodEnd: '2026-01-02' }).success).toBe(isValid);
  });

  test('submits both ends of a changed period and no unchanged field', () => {
    const submitted = schema.parse({ ...values, periodEnd: '2026-02-14' });

    expect(pickMissionChanges(mission, submitted)).toEqual({
      periodStart: '2026-01-01',
      periodEnd: '2026-02-14',
    });
  });
});
