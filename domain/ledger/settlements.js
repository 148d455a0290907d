// Each settlement names the one before it. Two phones that settle the same balance while offline
// therefore name the same predecessor, which is how a repeat is merged or detected.
import { groupBy } from 'es-toolkit/array';
import { isSettlementAmong } from '../ledger.js';
import { compareByCreation } from './entries.js';

const FNV_OFFSET_BASIS = 0xcbf29ce484222325n;
const FNV_PRIME = 0x100000001b3n;

/** Returns the 64-bit FNV-1a hash of ASCII `text`, which keeps an id derived from an id short. */
function hashText(text) {
  let hash = FNV_OFFSET_BASIS;
  for (const character of text) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(character.charCodeAt(0))) * FNV_PRIME);
  }
  return hash.toString(16);
}

function listCountedSettlements(settlements, memberIds) {
  return settlements
    .filter((settlement) => !settlement.deleted && isSettlementAmong(settlement, memberIds))
    .sort(compareByCreation);
}

/** A slow clock can date a settlement before its predecessor, so links outrank creation times. */
function findLatestSettlementId(countedSettlements) {
  const precedingIds = new Set(
    countedSettlements.map(({ previousSettlementId }) => previousSettlementId),
  );
  return countedSettlements.findLast(({ id }) => !precedingIds.has(id))?.id ?? null;
}

/** Returns the fields, with the id, of the settlement that follows `settlements`. */
export function buildSettlementFields({ fromUser, toUser, amountKrw }, settlements) {
  const previousSettlementId = findLatestSettlementId(
    listCountedSettlements(settlements, [fromUser, toUser]),
  );
  const hash = hashText(JSON.stringify([previousSettlementId, fromUser, toUser, amountKrw]));
  return { id: `settlement-${hash}`, previousSettlementId, fromUser, toUser, amountKrw };
}

/**
 * Returns a Map from the id of each possible duplicate to the id of the earlier settlement that has
 * the same predecessor. Storing that id as the duplicate's previousSettlementId keeps both.
 */
export function findPossibleDuplicates(settlements, memberIds) {
  const successorsById = groupBy(
    listCountedSettlements(settlements, memberIds),
    ({ previousSettlementId }) => previousSettlementId,
  );
  return new Map(
    Object.values(successorsById).flatMap((successors) =>
      successors.slice(1).map((duplicate, index) => [duplicate.id, successors[index].id]),
    ),
  );
}
