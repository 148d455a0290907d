import { FUNCTIONS_REGION } from '../../../constants/backend.js';
import { DELETED_RETENTION_DAYS, MAX_NICKNAME_LENGTH } from '../../../constants/limits.js';
import { COLLECTIONS } from '../../../constants/records.js';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '../../../domain/inviteCode.js';
import indexConfig from '../../../firestore.indexes.json';
import * as appConstants from '../../../functions/lib/appConstants.js';
import { REFUSALS } from '../../../functions/lib/refusals.js';
import { RESOURCES } from '../../../locales/resources.js';

test('the constants that functions/ repeats equal those of the app', () => {
  expect({ ...appConstants }).toEqual({
    COLLECTIONS,
    DELETED_RETENTION_DAYS,
    FUNCTIONS_REGION,
    INVITE_CODE_ALPHABET,
    INVITE_CODE_LENGTH,
    MAX_NICKNAME_LENGTH,
  });
});

// The emulator runs every query without an index, so only production would report a missing one.
test.each(COLLECTIONS)('the purge query on %s has its index', (collectionGroup) => {
  expect(indexConfig.indexes).toContainEqual({
    collectionGroup,
    queryScope: 'COLLECTION_GROUP',
    fields: [
      { fieldPath: 'deleted', order: 'ASCENDING' },
      { fieldPath: 'syncedAt', order: 'ASCENDING' },
    ],
  });
});

test('the app has a message for every refusal except the one that opens a sheet', () => {
  const reasonsWithoutMessage = Object.keys(REFUSALS).filter(
    (reason) => !RESOURCES.en.pairing.errors[reason],
  );

  expect(reasonsWithoutMessage).toEqual(['choiceRequired']);
});
