// A schedule is a list of steps. Each is an action on one phone, followed by `deliveries`: numbers
// that choose which of the waiting network messages and storage writes happen next.
import fc from 'fast-check';

const PHONE_COUNT = 3;
const HOUR_MS = 3_600_000;

const choice = fc.nat(59);
// Small offsets make two phones stamp the same updatedAt.
const clockOffsetMs = fc.constantFrom(0, 0, 1, -1, HOUR_MS, -HOUR_MS);

function defineAction(type, weight, parameters = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...parameters }) };
}

const action = fc.oneof(
  defineAction('editRecord', 8, { recordChoice: choice }),
  defineAction('createPlace', 2),
  defineAction('deleteRecord', 2, { recordChoice: choice }),
  defineAction('restoreRecord', 2, { recordChoice: choice }),
  defineAction('completeMission', 1),
  defineAction('editNickname', 1),
  defineAction('editStartDate', 1),
  defineAction('disconnect', 2),
  defineAction('reconnect', 3),
  defineAction('loseAcknowledgement', 2),
  defineAction('skewClock', 1, { clockOffsetMs }),
  defineAction('advanceTime', 3, { durationMs: fc.constantFrom(1, 1000, 15_000, 90_000) }),
  defineAction('restart', 1),
  defineAction('scheduleCrash', 3, { writeCount: fc.nat(3) }),
);

const step = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  action,
  deliveries: fc.array(choice, { maxLength: 20, size: 'max' }),
});

export const scheduleArbitrary = fc.array(step, { minLength: 1, maxLength: 40, size: 'max' });
