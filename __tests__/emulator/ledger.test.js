import { buildSettlementFields } from '../../domain/ledger/settlements.js';
import { fetchServerRecords, seedTestCouple } from './support/serverData.js';
import { startPhone } from './support/startPhone.js';

test('both partners settling offline records one settlement and reports no conflict', async () => {
  const { coupleId, logins } = await seedTestCouple();
  const phones = await Promise.all(logins.map((login) => startPhone(login)));
  const payment = { fromUser: logins[1].id, toUser: logins[0].id, amountKrw: 15001 };
  for (const phone of phones) {
    await phone.goOffline();
    const fields = buildSettlementFields(payment, phone.listRecords('settlements'));
    await phone.account.createRecord('settlements', fields);
  }

  // The newer write arrives first, so the rules reject the older one.
  for (const phone of phones.toReversed()) {
    phone.goOnline();
    await phone.flushOutbox();
  }

  expect(await fetchServerRecords(coupleId, 'settlements')).toMatchObject([payment]);
  expect(phones[0].getState().outbox.size).toBe(0);
  expect(phones[0].getState().replacedEdits).toEqual([]);
});
