import { fetchServerRecords } from '../emulator/support/serverData.js';
import { createPlace, LOCATIONS } from '../support/recordFactories.js';
import { createSeededCouple, expect, test } from './support/fixtures.js';

async function openSegment(page, segmentName) {
  await page.getByRole('tab', { name: 'Places' }).click();
  await page.getByRole('tab', { name: segmentName }).click();
}

test('acceptance check 6: Our Michelin', async ({ openPhone }) => {
  const places = [5, 3, 4].map((stars) => createPlace({ name: `Rated ${stars}`, stars }));
  const { logins } = await createSeededCouple({ buildRecords: () => ({ places }) });
  const page = await openPhone(logins[0]);

  await openSegment(page, 'Our Michelin');

  await expect(page.getByText(/^Rated \d$/)).toHaveText(['Rated 5', 'Rated 4', 'Rated 3']);
});

test('acceptance check 7: Real Michelin', async ({ openPhone }) => {
  const { coupleId, logins } = await createSeededCouple();
  const page = await openPhone(logins[0]);
  await openSegment(page, 'Real Michelin');

  await page.getByRole('button', { name: 'Add to wishlist: Mingles' }).click();
  await page.getByRole('tab', { name: 'Wishlist' }).click();

  await expect(page.getByRole('button', { name: /Mingles.*Cheongdam-dong/ })).toBeVisible();
  await expect
    .poll(() => fetchServerRecords(coupleId, 'places'))
    .toMatchObject([{ ...LOCATIONS.cheongdam, name: 'Mingles', status: 'wish' }]);
});

test('an entry that both partners add offline becomes one wish', async ({ openPhone }) => {
  const { coupleId, logins } = await createSeededCouple();
  const pages = await Promise.all(logins.map((login) => openPhone(login)));
  for (const page of pages) {
    await openSegment(page, 'Real Michelin');
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Add to wishlist: Mingles' }).click();
    await page.getByRole('tab', { name: 'Wishlist' }).click();
  }

  await Promise.all(pages.map((page) => page.context().setOffline(false)));

  const fetchDeletedFlags = async () =>
    (await fetchServerRecords(coupleId, 'places')).map(({ deleted }) => deleted).sort();
  await expect.poll(fetchDeletedFlags).toEqual([false, true]);
  for (const page of pages) {
    await expect(page.getByRole('button', { name: /Mingles.*Cheongdam-dong/ })).toHaveCount(1);
  }
});
