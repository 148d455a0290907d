import { adminFirestore } from '../../dev/sampleData/emulatorAdmin.js';
import { buildCouplePath } from '../../domain/documentPaths.js';
import { seedTestCouple } from '../emulator/support/serverData.js';
import { test } from './fixtures.js';

test('tabs while the records are still arriving', async ({ openPhone, captureScreen, t }) => {
  const { coupleId, logins } = await seedTestCouple();
  await adminFirestore.doc(buildCouplePath(coupleId)).update({ jobId: 'unfinished-job' });
  const page = await openPhone(logins[0]);

  for (const tabName of ['Map', 'Places', 'Ledger', 'Together']) {
    await page.getByRole('tab', { name: t(`tabs.${tabName}`), exact: true }).click();
    await captureScreen(page, `loading-${tabName.toLowerCase()}`);
  }
});
