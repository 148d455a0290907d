import { adminFirestore } from '../../dev/sampleData/emulatorAdmin.js';
import { buildCouplePath, buildUserPath } from '../../domain/documentPaths.js';
import { createLogin, createSeededCouple } from '../e2e/support/fixtures.js';
import { createSampleCouple, test } from './fixtures.js';

async function findCoupleByCode(code) {
  const { docs } = await adminFirestore.collection('couples').where('inviteCode', '==', code).get();
  return docs[0];
}

test('pairing at first run', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(createLogin('Jiwoo'));
  const getButton = (key) => page.getByRole('button', { name: t(`pairing:${key}`) });
  await getButton('startSolo').waitFor();
  await captureScreen(page, 'pairing-create');

  await page.getByRole('tab', { name: t('pairing:join.tab') }).click();
  await page.getByLabel(t('pairing:join.codeLabel')).fill('zzz');
  await captureScreen(page, 'pairing-join');
  await page.keyboard.type('zzz');
  await getButton('join.submit').click();
  await page.getByText(t('pairing:errors.notFound')).waitFor();
  await captureScreen(page, 'pairing-join-error');

  await page.getByRole('tab', { name: t('pairing:create.tab') }).click();
  await getButton('create.submit').click();
  await getButton('invite.copy').waitFor();
  await captureScreen(page, 'pairing-invite');

  const codeTiles = page.getByRole('img', { name: t('pairing:invite.codeLabel', { code: '' }) });
  const couple = await findCoupleByCode(await codeTiles.textContent());
  await couple.ref.update({ inviteExpiresAt: Date.now() });
  await page.getByText(t('pairing:expired.heading')).waitFor();
  await page.context().setOffline(true);
  await page.getByText(t('pairing:needsConnection')).waitFor();
  await captureScreen(page, 'pairing-expired-offline');

  await page.context().setOffline(false);
  const { logins } = await createSeededCouple({ names: ['Minjun'] });
  await adminFirestore.doc(buildUserPath(logins[0].id)).update({ coupleId: couple.id });
  await couple.ref.update({ memberIds: [...couple.get('memberIds'), logins[0].id] });
  await page.getByText(t('pairing:paired.title', { name: 'Minjun' })).waitFor();
  await captureScreen(page, 'pairing-paired');
});

test('leaving', async ({ openPhone, captureScreen, t }) => {
  const { coupleId, logins } = await createSampleCouple();
  const page = await openPhone(logins[0]);
  const getButton = (key) => page.getByRole('button', { name: t(key), exact: true });
  await page.getByRole('tab', { name: t('tabs.Together') }).click();
  await getButton('together:openSettings').click();

  await getButton('pairing:unpair.row').click();
  await page.getByRole('radio', { name: t('pairing:unpair.keep.title') }).click();
  await captureScreen(page, 'pairing-unpair');
  await getButton('actions.close').click();
  await getButton('pairing:deleteAccount.row').click();
  await captureScreen(page, 'pairing-deleteAccount');
  await getButton('actions.close').click();

  await adminFirestore
    .doc(buildCouplePath(coupleId))
    .update({ memberIds: [logins[0].id], hasFormerPartner: true });
  await getButton('pairing:partnerLeft.dismiss').waitFor();
  await captureScreen(page, 'pairing-partnerLeft');
  await getButton('pairing:partnerLeft.dismiss').click();

  await getButton('pairing:inviteCard.invite').scrollIntoViewIfNeeded();
  await captureScreen(page, 'pairing-soloSettings');
  await getButton('pairing:inviteCard.invite').click();
  await getButton('pairing:create.submit').click();
  await page.getByText(t('pairing:earlierRecords.message')).waitFor();
  await captureScreen(page, 'pairing-earlierRecords');
});
