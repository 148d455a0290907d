import { createSeededCouple, expect, test } from './support/fixtures.js';
import { addPlaceHere } from './support/placeActions.js';

const PLACE_NAME = 'Basement noodle bar';

test('acceptance check 11: Offline edit', async ({ openPhone }) => {
  const { logins } = await createSeededCouple();
  const [page, partnerPage] = await Promise.all(logins.map((login) => openPhone(login)));
  await page.getByRole('tab', { name: 'Places' }).click();
  await partnerPage.getByRole('tab', { name: 'Places' }).click();
  const offlineBanner = page.getByRole('status').filter({ hasText: 'You’re offline' });
  const partnerRow = partnerPage.getByRole('button', { name: PLACE_NAME });

  await page.context().setOffline(true);
  await addPlaceHere(page, { name: PLACE_NAME });
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(offlineBanner).toBeVisible();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await expect(partnerRow).toHaveCount(0);

  await page.context().setOffline(false);

  await expect(partnerRow).toBeVisible();
  await expect(offlineBanner).toHaveCount(0);
  await expect(page.getByText('Waiting to sync')).toHaveCount(0);
});
