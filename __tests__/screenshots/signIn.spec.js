import { test } from './fixtures.js';

test('sign-in', async ({ openPhone, captureScreen, t }) => {
  const page = await openPhone(null);
  const signInButton = page.getByRole('button', { name: t('signIn:button') });
  await signInButton.waitFor();
  await captureScreen(page, 'signIn');

  await page.route(/signInWithIdp/, (route) => route.abort());
  await signInButton.click();
  await page.getByRole('button', { name: 'Jiwoo' }).click();
  await page.getByText(t('signIn:errors.unreachable')).waitFor();
  await captureScreen(page, 'signIn-error');

  await page.unrouteAll();
  // A route without a response keeps the profile from downloading.
  await page.route(/Firestore\/Listen/, () => {});
  await page.getByRole('button', { name: t('actions.retry') }).click();
  await page.getByRole('button', { name: 'Jiwoo' }).click();
  await page.getByText(t('signIn:opening')).waitFor();
  await captureScreen(page, 'signIn-loading');
});
