import { COLLECTIONS } from '../../constants/records.js';
import { parseBackup } from '../../domain/backup/backupFile.js';
import { BACKUP_V1_TEXT } from '../support/backupFixture.js';
import { PARTNER_ID, USER_ID } from '../support/recordFactories.js';
import { fetchServerRecords, seedTestCouple } from './support/serverData.js';
import { startPhone } from './support/startPhone.js';

const NON_LEDGER_COUNTS = { places: 2, anniversaries: 1, missions: 1, spins: 1 };

/** Returns the fixture as the couple of `logins` would have exported it. */
function parseOwnBackup([user, partner]) {
  return parseBackup(
    BACKUP_V1_TEXT.replaceAll(USER_ID, user.id).replaceAll(PARTNER_ID, partner.id),
  );
}

async function restoreAndUpload(phone, backup) {
  await phone.account.restoreBackup(backup);
  await phone.flushOutbox();
}

async function countServerRecords(coupleId) {
  const counts = {};
  for (const collection of COLLECTIONS) {
    counts[collection] = (await fetchServerRecords(coupleId, collection)).length;
  }
  return counts;
}

test('the rules accept every collection of a couple’s own backup', async () => {
  const { coupleId, logins } = await seedTestCouple();
  const phone = await startPhone(logins[0]);

  await restoreAndUpload(phone, parseOwnBackup(logins));

  expect(await countServerRecords(coupleId)).toEqual({
    ...NON_LEDGER_COUNTS,
    expenses: 1,
    settlements: 1,
  });
});

test('the rules accept the backup of another couple, without its ledger', async () => {
  const { coupleId, logins } = await seedTestCouple();
  const phone = await startPhone(logins[0]);

  await restoreAndUpload(phone, parseBackup(BACKUP_V1_TEXT));

  expect(phone.getState().outbox.size).toBe(0);
  expect(await countServerRecords(coupleId)).toEqual({
    ...NON_LEDGER_COUNTS,
    expenses: 0,
    settlements: 0,
  });
});

test('the rules accept newer versions of records that the partner created', async () => {
  const { coupleId, logins } = await seedTestCouple();
  const backup = parseOwnBackup(logins);
  await restoreAndUpload(await startPhone(logins[1]), backup);
  const phone = await startPhone(logins[0]);
  const updatedAt = Date.now();
  Object.values(backup.records)
    .flat()
    .forEach((record) => Object.assign(record, { updatedAt }));

  await restoreAndUpload(phone, backup);

  expect(phone.getState().outbox.size).toBe(0);
  expect(await fetchServerRecords(coupleId, 'spins')).toMatchObject([
    { updatedAt, spunBy: logins[1].id },
  ]);
});

test('an offline restore does not overwrite a newer version on the server', async () => {
  const { coupleId, logins } = await seedTestCouple();
  const [phone, partnerPhone] = await Promise.all(logins.map((login) => startPhone(login)));
  const backup = parseOwnBackup(logins);
  await phone.goOffline();
  await partnerPhone.account.restoreBackup(backup);
  await partnerPhone.account.updateRecord('expenses', 'backup-expense', { memo: 'Edited' });
  await partnerPhone.flushOutbox();

  await phone.account.restoreBackup(backup);
  phone.goOnline();
  await phone.flushOutbox();

  expect(await fetchServerRecords(coupleId, 'expenses')).toMatchObject([{ memo: 'Edited' }]);
});
