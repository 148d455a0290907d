import { setImmediate as flushPromises } from 'node:timers/promises';
import { createMission, createPlace } from '../../support/recordFactories.js';
import { PARTNER, USER } from '../../support/seedFakeCouple.js';
import { createSeededServer } from '../../support/startFakePhone.js';
import { EDIT_ACTIONS, FAULT_ACTIONS, MISSION_ID } from './actions.js';
import { createSimulatedPhone } from './simulatedPhone.js';

const START_TIME_MS = Date.UTC(2026, 0, 15);
// Longer than the download overlap, which would otherwise hide a cursor that advanced too early.
const WRITE_INTERVAL_MS = 20_000;
const MAX_SETTLING_OPERATIONS = 5000;
const SEEDED_RECORDS = {
  places: [createPlace({ id: 'seeded-place' })],
  missions: [createMission({ id: MISSION_ID })],
};

/** Runs the first operation of one ready channel. Resolves with false when there is none. */
async function deliverOperation(phones, channelChoice) {
  await flushPromises();
  const channels = phones.flatMap((phone) => phone.listReadyChannels());
  channels[channelChoice % channels.length]?.shift()();
  return channels.length > 0;
}

/** Runs operations and retry timers until none is left. */
async function settlePhones(phones) {
  for (let operationIndex = 0; operationIndex < MAX_SETTLING_OPERATIONS; operationIndex += 1) {
    if (!(await deliverOperation(phones, operationIndex))) {
      if (jest.getTimerCount() === 0) {
        return;
      }
      jest.runOnlyPendingTimers();
    }
  }
  throw new Error(`phones were still busy after ${MAX_SETTLING_OPERATIONS} operations`);
}

function listServerDocuments(server) {
  return [...server.versions.values()].map(({ document }) => document);
}

function readPhoneStates(phones) {
  return phones.map((phone) => phone.getAccount().store.getState());
}

/**
 * Runs `schedule` on both partners' phones and a second phone of the first, then reconnects them
 * and lets them settle. `savedVersions` lists every version that was seeded, that a phone stored as
 * pending, or that a save resolved with. `phoneStates` has each phone before and after a relaunch.
 */
export async function runSchedule(schedule) {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME_MS);
  const server = createSeededServer(SEEDED_RECORDS, { writeIntervalMs: WRITE_INTERVAL_MS });
  const savedVersions = listServerDocuments(server);
  const errors = [];
  const reportError = (error) => errors.push(error);
  let idCount = 0;

  function onStore(_key, json) {
    const { status, document } = JSON.parse(json);
    if (status === 'pending') {
      savedVersions.push(document);
    }
  }

  const createId = () => `created-${(idCount += 1)}`;
  const phones = [USER, PARTNER, USER].map((user) =>
    createSimulatedPhone({ server, user, createId, reportError, onStore }),
  );
  await settlePhones(phones);

  for (const [stepIndex, { phoneIndex, action, deliveries }] of schedule.entries()) {
    await flushPromises();
    const phone = phones[phoneIndex];
    if (action.type in FAULT_ACTIONS) {
      FAULT_ACTIONS[action.type](phone, action);
    } else if (phone.getAccount()) {
      const save = EDIT_ACTIONS[action.type](phone.getAccount(), { ...action, stepIndex });
      save.then((document) => savedVersions.push(document), reportError);
    }
    for (const channelChoice of deliveries) {
      await deliverOperation(phones, channelChoice);
    }
  }

  phones.forEach((phone) => phone.setOnline(true));
  await settlePhones(phones);
  const liveStates = readPhoneStates(phones);

  // An offline relaunch shows what storage holds, without a download to repair it.
  for (const phone of phones) {
    phone.setOnline(false);
    phone.restart();
  }
  await settlePhones(phones);

  return {
    serverDocuments: listServerDocuments(server),
    phoneStates: [...liveStates, ...readPhoneStates(phones)],
    savedVersions,
    errors,
  };
}
