import { adminAuth, adminFirestore } from '../../dev/sampleData/emulatorAdmin.js';
import { buildUserPath } from '../../domain/documentPaths.js';
import { fetchServerRecords } from '../emulator/support/serverData.js';
import { createPlace, LOCATIONS } from '../support/recordFactories.js';
import { createLogin, createSeededCouple, expect, test } from './support/fixtures.js';
import { longPressMap } from './support/mapActions.js';
import { addPlaceHere, fillPlaceForm, submitPlaceForm } from './support/placeActions.js';

const { yeonnam, haeundae } = LOCATIONS;
const PLACE_NAME = 'Rooftop pour-over';

function getYeonnamShading(page) {
  return page.getByTestId(`claimed-area-${yeonnam.dongCode}`);
}

/** Checks the counter of each layer, and returns to the Seoul layer. */
async function expectClaimCounts(page, { dongCount, regionCount }) {
  await page.getByRole('tab', { name: 'Korea' }).click();
  await expect(page.getByText(`${regionCount} / 17`, { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Seoul' }).click();
  await expect(page.getByText(`${dongCount} / 467`, { exact: true })).toBeVisible();
}

async function fetchServerPlaces(login) {
  const { uid } = await adminAuth.getUserByProviderUid('google.com', login.id);
  const profile = await adminFirestore.doc(buildUserPath(uid)).get();
  return fetchServerRecords(profile.get('coupleId'), 'places');
}

test('a new user claims a dong with a long press, and the visit persists', async ({
  openPhone,
}) => {
  const login = createLogin('Jiwoo');
  const page = await openPhone(login);
  await page.getByRole('button', { name: 'Start on my own' }).click();

  await longPressMap(page, yeonnam);
  await fillPlaceForm(page, { name: PLACE_NAME, category: 'Cafe' });
  await submitPlaceForm(page);
  await page.getByRole('button', { name: 'See it on the map' }).click();

  await expect(getYeonnamShading(page)).toBeVisible();
  await expectClaimCounts(page, { dongCount: 1, regionCount: 1 });
  await page.reload();
  await expect(page.getByRole('button', { name: PLACE_NAME })).toBeVisible();
  await expect
    .poll(() => fetchServerPlaces(login))
    .toMatchObject([
      { name: PLACE_NAME, category: 'cafe', status: 'visited', dongCode: yeonnam.dongCode },
    ]);
});

test('acceptance check 2: First claim', async ({ openPhone }) => {
  const { logins } = await createSeededCouple();
  const pages = await Promise.all(logins.map((login) => openPhone(login)));

  await addPlaceHere(pages[0], { name: PLACE_NAME });
  await pages[0].getByRole('button', { name: 'Done' }).click();

  for (const page of pages) {
    await expect(getYeonnamShading(page)).toBeVisible();
    await expectClaimCounts(page, { dongCount: 1, regionCount: 1 });
  }
});

test('acceptance check 3: Claim removal', async ({ openPhone }) => {
  const { logins } = await createSeededCouple({
    buildRecords: () => ({ places: [createPlace(), createPlace({ ...haeundae, name: 'Beach' })] }),
  });
  const page = await openPhone(logins[0]);
  await expectClaimCounts(page, { dongCount: 1, regionCount: 2 });

  await page.getByRole('button', { name: PLACE_NAME }).click();
  await page.getByText(PLACE_NAME).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expectClaimCounts(page, { dongCount: 0, regionCount: 1 });
  await expect(getYeonnamShading(page)).toHaveCount(0);
});
