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

  await page.evaluate(() => {
    // The failure is deliberate, so its report must not fail the scene.
    console.error = console.info;
    window.String.prototype.normalize = () => {
      throw new Error('normalize is unavailable');
    };
  });
  await page.getByRole('searchbox').fill('yeonnam');
  await page.getByText(t('search:unavailable')).waitFor();
  await captureScreen(page, 'search-failed');
});
