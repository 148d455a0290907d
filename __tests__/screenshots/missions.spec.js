import { createSeededCouple } from '../e2e/support/fixtures.js';
import { createSampleCouple, test } from './fixtures.js';

const LONGEST_TITLE = 'Try every tteokbokki stall in the market';

async function openMissions(page, t) {
  await page.getByRole('tab', { name: t('tabs.Together'), exact: true }).click();
  await page.getByRole('button', { name: t('missions:summary.seeAll') }).click();
}

test('missions of the sample couple', async ({ openPhone, captureScreen, t }) => {
  const { logins } = await createSampleCouple();
  const page = await openPhone(logins[0]);
  const getButton = (name) => page.getByRole('button', { name }).first();
  const pressButton = (key) => page.getByRole('button', { name: t(key), exact: true }).click();

  await openMissions(page, t);
  await getButton('Hike 3 peaks').waitFor();
  await captureScreen(page, 'missions-list');

  await getButton(t('missions:types.newDongs.label')).click();
  await captureScreen(page, 'missions-detail');
  await pressButton('missions:form.editTitle');
  await captureScreen(page, 'missions-edit');
  await pressButton('actions.close');
  await pressButton('missions:delete.action');
  await captureScreen(page, 'missions-delete');
  await pressButton('actions.cancel');
  await pressButton('actions.back');

  await getButton('Watch 5 sunsets').click();
  await captureScreen(page, 'missions-detail-counter');
  await pressButton('actions.back');

  await getButton(t('missions:goals.newDongs', { count: 20 })).click();
  await captureScreen(page, 'missions-template');
  await pressButton('actions.close');

  await getButton(t('missions:retry')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'missions-past');
  await getButton('Hike 3 peaks').click();
  await captureScreen(page, 'missions-detail-expired');
  await pressButton('actions.back');
  await getButton(t('missions:sections.completed')).click();
  await captureScreen(page, 'missions-detail-completed');

  await pressButton('actions.back');
  await pressButton('actions.back');
  await getButton('Watch 5 sunsets').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'missions-summary');
});

test('missions of a new user', async ({ openPhone, captureScreen, t }) => {
  const { logins } = await createSeededCouple({ names: ['Jiwoo'] });
  const page = await openPhone(logins[0]);
  const pressButton = (key) => page.getByRole('button', { name: t(key) }).click();
  const fillField = (key, text) => page.getByRole('textbox', { name: t(key) }).fill(text);

  await openMissions(page, t);
  await page.getByText(t('missions:empty.title')).waitFor();
  await captureScreen(page, 'missions-empty');

  await pressButton('missions:empty.action');
  await captureScreen(page, 'missions-form');
  await pressButton('missions:form.type');
  await captureScreen(page, 'missions-form-types');
  await pressButton('actions.close');
  await fillField('missions:form.target', '101');
  await pressButton('missions:template.start');
  await captureScreen(page, 'missions-form-errors');

  await page.context().setOffline(true);
  await fillField('missions:form.title', LONGEST_TITLE);
  await fillField('missions:form.target', '2');
  await pressButton('missions:template.start');
  await pressButton('actions.increase');
  await captureScreen(page, 'missions-offline');
  await pressButton('actions.increase');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'missions-celebration');
});
