import { seedRecords } from '../../dev/sampleData/seedCouple.js';
import { createSeededCouple } from '../e2e/support/fixtures.js';
import { createPlace } from '../support/recordFactories.js';
import { createSampleCouple, test } from './fixtures.js';

function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

async function openSegment(page, t, segment) {
  await pressControl(page, t('tabs.Places'), 'tab');
  await pressControl(page, t(`places:segments.${segment}`), 'tab');
}

test('Michelin with a history', async ({ openPhone, captureScreen, t }) => {
  const { logins } = await createSampleCouple();
  const page = await openPhone(logins[0]);

  await openSegment(page, t, 'ourMichelin');
  await page.getByText(t('michelin:ours.numberOne')).waitFor();
  await captureScreen(page, 'michelin-ours');
  await pressControl(page, t('michelin:share.title'));
  await captureScreen(page, 'michelin-share');
  await pressControl(page, t('actions.close'));

  await openSegment(page, t, 'realMichelin');
  await captureScreen(page, 'michelin-guide');
  await pressControl(page, /Mingles/);
  await captureScreen(page, 'michelin-entry-visited');
  await pressControl(page, t('actions.back'));

  await pressControl(page, t('michelin:guide.compare'));
  await captureScreen(page, 'michelin-comparison');
  await page.getByText(t('michelin:comparison.favorites.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'michelin-comparison-favorites');
  await pressControl(page, t('actions.back'));

  await pressControl(page, t('michelin:filters.title'));
  await pressControl(page, t('distinctions.bib'), 'checkbox');
  await captureScreen(page, 'michelin-filters');
  await pressControl(page, t('actions.close'));
  await pressControl(page, t('michelin:sort.title'));
  await captureScreen(page, 'michelin-sort');
  await page.getByRole('radio', { name: t('michelin:sort.distance.label') }).click();
  await page
    .getByText(/^\d+ m$/)
    .first()
    .waitFor();
  await captureScreen(page, 'michelin-distance');

  await pressControl(page, t('actions.search'));
  await page.getByLabel(t('michelin:guide.search')).fill('zzzz');
  await page.getByText(t('places:noMatch.title')).waitFor();
  await captureScreen(page, 'michelin-noMatches');
});

test('Michelin without ratings', async ({ openPhone, captureScreen, t }) => {
  const { coupleId, logins } = await createSeededCouple();
  const page = await openPhone(logins[0]);

  await openSegment(page, t, 'ourMichelin');
  await page.getByText(t('michelin:ours.empty.title')).waitFor();
  await captureScreen(page, 'michelin-ours-empty');
  await seedRecords(coupleId, { places: [createPlace()] });
  await page.getByText(t('michelin:ours.empty.withVisits')).waitFor();
  await captureScreen(page, 'michelin-ours-unrated');

  await openSegment(page, t, 'realMichelin');
  await pressControl(page, t('michelin:guide.compare'));
  await captureScreen(page, 'michelin-comparison-empty');
  await pressControl(page, t('actions.back'));

  await pressControl(page, /Mingles.*·/);
  await captureScreen(page, 'michelin-entry');
  await page.context().setOffline(true);
  await pressControl(page, t('michelin:wish.add'));
  await captureScreen(page, 'michelin-entry-wish');
  await pressControl(page, t('actions.back'));

  await page.evaluate(() => Object.assign(window.previewLocation, { requestResult: 'denied' }));
  await pressControl(page, t('michelin:sort.title'));
  await page.getByRole('radio', { name: t('michelin:sort.distance.label') }).click();
  await page.getByRole('button', { name: t('actions.retry') }).waitFor();
  await captureScreen(page, 'michelin-locationDenied');
});
