// Each action starts on any tab. A save that claims a dong leaves its celebration open.
import { expect } from '@playwright/test';

function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

/**
 * Fills the open place form. `status` is `visited` or `wish`, `category` is its English label or
 * its id, `visitedAt` is a calendar date, and `stars` is 1 to 5.
 */
export async function fillPlaceForm(page, fields) {
  const { name, status, category, visitedAt, grade, stars, note } = fields;
  if (status) {
    await getControl(page, 'tab', status === 'wish' ? 'Wish' : 'Visited').click();
  }
  if (name) {
    await getControl(page, 'textbox', 'Name').fill(name);
  }
  if (category) {
    await page.getByRole('radio', { name: category }).click();
  }
  if (visitedAt) {
    await page.getByRole('button', { name: 'Visit date' }).click();
    await getControl(page, 'textbox', 'Visit date').fill(visitedAt);
    await getControl(page, 'button', 'Done').click();
  }
  if (grade) {
    await getControl(page, 'radio', `Grade ${grade}`).click();
  }
  if (stars) {
    await page.getByRole('radio', { name: `${stars} star` }).click();
  }
  if (note) {
    await getControl(page, 'textbox', 'Note').fill(note);
  }
}

export async function submitPlaceForm(page) {
  await page.getByRole('button', { name: /^Save (place|visit|changes)$/ }).click();
  await expect(page.getByTestId('place-form')).toHaveCount(0);
}

/** Logs a place at the preview's current position, which is in Yeonnam-dong. */
export async function addPlaceHere(page, fields) {
  await getControl(page, 'button', 'Add a place').click();
  await getControl(page, 'button', 'Change location').waitFor();
  await fillPlaceForm(page, fields);
  await submitPlaceForm(page);
}

/** Logs a place in the dong whose English name is `dongName`, such as `Mangwon-dong`. */
export async function addPlaceInDong(page, { dongName, ...fields }) {
  await getControl(page, 'button', 'Add a place').click();
  await getControl(page, 'button', 'Change location').click();
  await page.getByRole('searchbox').fill(dongName);
  await page
    .getByRole('button', { name: new RegExp(`^${dongName}`) })
    .first()
    .click();
  await getControl(page, 'button', 'Use this spot').click();
  await fillPlaceForm(page, fields);
  await submitPlaceForm(page);
}
