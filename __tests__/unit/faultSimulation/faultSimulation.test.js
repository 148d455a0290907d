import fc from 'fast-check';
import { createSyncedEntry } from '../../../domain/merge.js';
import { runSchedule } from './runSchedule.js';
import { scheduleArbitrary } from './schedules.js';

const SCHEDULE_COUNT = Number(process.env.DURI_SCHEDULE_COUNT ?? 100);
const SEED = Number(process.env.DURI_SCHEDULE_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 1000;

let mockApplyAcknowledgement = null;
jest.mock('../../../domain/uploadOutcome.js', () => {
  const uploadOutcome = jest.requireActual('../../../domain/uploadOutcome.js');
  return {
    ...uploadOutcome,
    applyAcknowledgement: (entry, upload) =>
      (mockApplyAcknowledgement ?? uploadOutcome.applyAcknowledgement)(entry, upload),
  };
});

// Jitter would keep a seed from reproducing its failure.
jest.mock('../../../services/sync/backoff.js', () => ({ computeRetryDelayMs: () => 1000 }));

beforeEach(() => {
  jest.useFakeTimers();
  mockApplyAcknowledgement = null;
});

function indexById(documents) {
  return Object.fromEntries(documents.map((document) => [document.id, document]));
}

function expectConvergence({ serverDocuments, phoneStates }) {
  for (const { documents, outbox } of phoneStates) {
    const phoneDocuments = Object.values(documents).flatMap((byId) => [...byId.values()]);
    expect(indexById(phoneDocuments)).toEqual(indexById(serverDocuments));
    expect([...outbox]).toEqual([]);
  }
}

function expectLatestVersions({ serverDocuments, savedVersions }) {
  const serverDocumentsById = indexById(serverDocuments);
  const lostVersions = savedVersions.filter(({ id, updatedAt, state }) => {
    const serverDocument = serverDocumentsById[id];
    const isCompletionLost = state === 'completed' && serverDocument.state !== 'completed';
    return !serverDocument || serverDocument.updatedAt < updatedAt || isCompletionLost;
  });
  expect(lostVersions).toEqual([]);
  expect(savedVersions).toEqual(expect.arrayContaining(serverDocuments));
}

const dataSafety = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
  const outcome = await runSchedule(schedule);

  expect(outcome.errors).toEqual([]);
  expectConvergence(outcome);
  expectLatestVersions(outcome);
});

test(
  `three phones converge on the latest versions in ${SCHEDULE_COUNT} schedules of faults`,
  () => fc.assert(dataSafety, { seed: SEED, numRuns: SCHEDULE_COUNT, includeErrorInReport: true }),
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);

test('the simulation fails when an acknowledgement clears a version that was not sent', async () => {
  mockApplyAcknowledgement = (entry) => createSyncedEntry(entry.document);

  const { errorInstance } = await fc.check(dataSafety, {
    seed: 1,
    numRuns: 200,
    endOnFailure: true,
  });

  // Only a failed expectation has a matcherResult; an error in the simulation itself does not.
  expect(errorInstance).toHaveProperty('matcherResult');
});
