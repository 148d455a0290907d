import { buildRecordPath } from '../../domain/documentPaths.js';
import { COUPLE_ID, PARTNER_ID } from './recordFactories.js';
import { advanceTime, pressControl } from './renderApp.js';

export async function navigateToSettings() {
  await pressControl('Together', 'tab');
  await pressControl('Settings');
}

/** Stores `record` on the fake `server` as the partner's write, and lets the app download it. */
export async function receivePartnerWrite(server, collection, record) {
  const document = { ...record, updatedAt: Date.now(), updatedBy: PARTNER_ID };
  server.setDocument(buildRecordPath(COUPLE_ID, collection, record.id), document);
  await advanceTime();
}
