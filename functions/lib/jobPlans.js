// Each function returns steps for a job. jobSteps.js implements their types.
import { COLLECTIONS } from './appConstants.js';

function planForEachCollection(step) {
  return COLLECTIONS.map((collection) => ({ ...step, collection }));
}

export function planRecordMove(coupleId, targetCoupleId) {
  return [
    ...planForEachCollection({ type: 'moveRecords', coupleId, targetCoupleId }),
    { type: 'deleteCouple', coupleId },
  ];
}

export function planRecordCopy(coupleId, targetCoupleId) {
  return planForEachCollection({ type: 'copyRecords', coupleId, targetCoupleId });
}

export function planCounterpartyFill(coupleId, memberIds) {
  return [{ type: 'fillCounterparties', coupleId, memberIds }];
}

export function planCoupleDeletion(coupleId) {
  return [
    ...planForEachCollection({ type: 'deleteRecords', coupleId }),
    { type: 'deleteCouple', coupleId },
  ];
}

export function planAuthUserDeletion(userId) {
  return [{ type: 'deleteAuthUser', userId }];
}
