import { createSeededCouple, expect, test } from './support/fixtures.js';

test('a signed-in user reaches the map while Firebase is unreachable', async ({
  openPhone,
  baseURL,
}) => {
  const { logins } = await createSeededCouple();
  const page = await openPhone(logins[0]);
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();

  await page.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort(),
  );
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});
