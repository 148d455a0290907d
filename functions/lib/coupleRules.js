import { MAX_MEMBER_COUNT } from './limits.js';
import { createRefusal } from './refusals.js';

/** `couple` may be null. */
export function isPaired(couple) {
  return couple !== null && couple.memberIds.length >= MAX_MEMBER_COUNT;
}

/**
 * Returns whether the user gives up `couple`, which may be null, before they pair. Records shared
 * with a former partner never reach a new one by default, so `earlierRecords` is then required.
 */
export function shouldStartFresh(couple, earlierRecords) {
  if (!couple?.hasFormerPartner) {
    return false;
  }
  if (!earlierRecords) {
    throw createRefusal('choiceRequired');
  }
  return earlierRecords === 'startFresh';
}
