// What each action type of schedules.js does. `stepIndex` makes the content of every edit unique.
import { selectRecordsById } from '../../../services/account/selectors.js';
import { addCalendarDays } from '../../../utils/calendarDate.js';
import { createPlace } from '../../support/recordFactories.js';

export const MISSION_ID = 'seeded-mission';
const TEXT_FIELDS = { places: 'name', missions: 'title' };

function chooseRecord(account, recordChoice) {
  const records = Object.keys(TEXT_FIELDS).flatMap((collection) => {
    const ids = [...selectRecordsById(account.store.getState(), collection).keys()];
    return ids.map((id) => [collection, id]);
  });
  return records[recordChoice % records.length];
}

/** Each resolves with the saved document, unless the phone crashes first. */
export const EDIT_ACTIONS = {
  createPlace: (account) =>
    account.createRecord(
      'places',
      createPlace({ id: account.createId(), createdBy: account.userId }),
    ),
  editRecord(account, { recordChoice, stepIndex }) {
    const [collection, id] = chooseRecord(account, recordChoice);
    return account.updateRecord(collection, id, { [TEXT_FIELDS[collection]]: `Edit ${stepIndex}` });
  },
  deleteRecord: (account, { recordChoice }) =>
    account.deleteRecord(...chooseRecord(account, recordChoice)),
  restoreRecord: (account, { recordChoice }) =>
    account.restoreRecord(...chooseRecord(account, recordChoice)),
  completeMission: (account, { stepIndex }) =>
    account.updateRecord('missions', MISSION_ID, ({ completedAt }) => ({
      state: 'completed',
      completedAt: completedAt ?? stepIndex,
    })),
  editNickname: (account, { stepIndex }) => account.updateNickname(`Edit ${stepIndex}`),
  editStartDate: (account, { stepIndex }) =>
    account.updateStartDate(addCalendarDays('2024-01-01', stepIndex)),
};

export const FAULT_ACTIONS = {
  disconnect: (phone) => phone.setOnline(false),
  reconnect: (phone) => phone.setOnline(true),
  restart: (phone) => phone.restart(),
  advanceTime: (_phone, { durationMs }) => jest.advanceTimersByTime(durationMs),
  loseAcknowledgement(phone) {
    phone.faults.losesNextAcknowledgement = true;
  },
  skewClock(phone, { clockOffsetMs }) {
    phone.faults.clockOffsetMs = clockOffsetMs;
  },
  scheduleCrash(phone, { writeCount }) {
    phone.faults.writeCountUntilCrash = writeCount;
  },
};
