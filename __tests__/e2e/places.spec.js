import { createSeededCouple, expect, test } from './support/fixtures.js';
import { addPlaceInDong, fillPlaceForm, submitPlaceForm } from './support/placeActions.js';

test('acceptance check 4: Wishlist', async ({ openPhone }) => {
  const { logins } = await createSeededCouple();
  const page = await openPhone(logins[0]);
  const placeRow = page.getByTestId('place-row');
  const selectTab = (name) => page.getByRole('tab', { name, exact: true }).click();

  await addPlaceInDong(page, { dongName: 'Mangwon-dong', name: 'Fig cake', status: 'wish' });
  await expect(page.getByText('0 / 467')).toBeVisible();
  await selectTab('Places');
  await selectTab('Wishlist');
  await placeRow.click();
  await page.getByRole('button', { name: 'Mark visited' }).click();
  await fillPlaceForm(page, { visitedAt: '2025-12-24' });
  await submitPlaceForm(page);
  await page.getByRole('dialog', { name: 'Mangwon-dong is ours!' }).getByText('Done').click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Where do you want to go?')).toBeVisible();
  await selectTab('Visited');
  await expect(placeRow).toContainText('Mangwon-dong · Dec 24');
  await selectTab('Map');
  await expect(page.getByText('1 / 467')).toBeVisible();
});

test('acceptance check 5: Star validation', async ({ openPhone }) => {
  const { logins } = await createSeededCouple();
  const page = await openPhone(logins[0]);
  const fourthStar = page.getByRole('radio', { name: '4 stars' });
  await page.getByRole('button', { name: 'Add a place', exact: true }).click();

  await fillPlaceForm(page, { status: 'wish' });
  await fourthStar.click({ force: true });

  await expect(fourthStar).toBeDisabled();
  await expect(fourthStar).not.toBeChecked();
  await expect(page.getByRole('radio', { name: 'Grade S' })).toBeDisabled();
});
