import { createSampleCouple, test } from './fixtures.js';

test('location search', async ({ openPhone, captureScreen, t }) => {
  const { logins } = await createSampleCouple();
  const page = await openPhone(logins[0]);
  await page.getByRole('button', { name: t('map:search.prompt') }).click();
  await captureScreen(page, 'search-idle');

  await page.getByRole('searchbox').fill('ㅁㅇ');
  await captureScreen(page, 'search-areas');
  await page.getByRole('searchbox').fill('samcheong');
  await captureScreen(page, 'search-places');
  await page.getByRole('searchbox').fill('zzzzzz');
  await captureScreen(page, 'search-noResults');
});
