import { createSeededCouple } from '../e2e/support/fixtures.js';
import { longPressMap, pressMap } from '../e2e/support/mapActions.js';
import { createPlace, createWish } from '../support/recordFactories.js';
import { createSampleCouple, test } from './fixtures.js';

const CAMERA_DELAY_MS = 700;

function getButton(page, name) {
  return page.getByRole('button', { name }).first();
}

async function showSearchResult(page, t, query, resultName) {
  await getButton(page, t('map:search.title')).click();
  await page.getByRole('searchbox').fill(query);
  await getButton(page, resultName).click();
  await page.waitForTimeout(CAMERA_DELAY_MS);
}

async function showLayer(page, t, layer) {
  await page.getByRole('tab', { name: t(`map:layers.${layer}`) }).click();
  await page.waitForTimeout(CAMERA_DELAY_MS);
}

test('map', async ({ openPhone, captureScreen, t }) => {
  const { logins } = await createSampleCouple();
  const page = await openPhone(logins[0]);
  await page.getByTestId('claimed-area-11440124').waitFor();
  await captureScreen(page, 'map-seoul');

  await showLayer(page, t, 'korea');
  await captureScreen(page, 'map-korea');

  await showLayer(page, t, 'seoul');
  await page.getByRole('switch', { name: t('map:michelinPins') }).click();
  await getButton(page, t('map:myLocation')).click();
  await page.waitForTimeout(CAMERA_DELAY_MS);
  await captureScreen(page, 'map-my-location');

  await showSearchResult(page, t, 'Rooftop pour', 'Rooftop pour-over');
  await captureScreen(page, 'map-pin');

  await showSearchResult(page, t, 'Mingles', /Mingles|밍글스/);
  await captureScreen(page, 'map-pin-verdicts');

  await showSearchResult(page, t, 'Toc Toc', /Toc Toc|톡톡/);
  await captureScreen(page, 'map-pin-michelin');

  await getButton(page, t('map:search.title')).click();
  await page.getByRole('searchbox').fill('홍대');
  await captureScreen(page, 'map-search');
  await getButton(page, /Hongdae|홍대/).click();
  await page.waitForTimeout(CAMERA_DELAY_MS);
  await captureScreen(page, 'map-area-card');

  await getButton(page, /Hongdae|홍대/).click();
  await captureScreen(page, 'map-area-sheet');
  await getButton(page, t('actions.close')).click();

  await showLayer(page, t, 'korea');
  await longPressMap(page, { lat: 35.15, lng: 126.9 });
  await page.getByRole('textbox', { name: t('placeForm:fields.name') }).fill('Night market');
  await page.getByRole('button', { name: t('placeForm:save.add'), exact: true }).click();
  await getButton(page, t('territory:showOnMap')).waitFor();
  await captureScreen(page, 'map-claim');

  await getButton(page, t('actions.share')).click();
  await captureScreen(page, 'map-claim-share');
});

test('places at one spot', async ({ openPhone, captureScreen, t }) => {
  const wish = createWish({
    name: 'The upstairs wine bar with the very long handwritten menu',
    category: 'bar',
  });
  const { logins } = await createSeededCouple({
    buildRecords: () => ({ places: [createPlace({ stars: 4, grade: 'A' }), wish] }),
  });
  const page = await openPhone(logins[0]);
  await getButton(page, t('map:cluster', { count: 2 })).click();
  await captureScreen(page, 'map-same-spot');

  await getButton(page, wish.name).click();
  await page.waitForTimeout(CAMERA_DELAY_MS);
  await captureScreen(page, 'map-pin-wish');
});

test('first run', async ({ openPhone, captureScreen, t }) => {
  const { logins } = await createSeededCouple({ names: ['Jiwoo'] });
  const page = await openPhone(logins[0]);
  await page.getByText(t('map:firstPlaceHint')).waitFor();
  await captureScreen(page, 'map-empty');

  await pressMap(page, { lat: 37.52535, lng: 127.04426 });
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'map-area-sheet-unclaimed');
  await getButton(page, t('actions.close')).click();

  await page.getByText('/ 467').click();
  await captureScreen(page, 'territory-empty');
  await getButton(page, t('actions.back')).click();

  await page.context().setOffline(true);
  await page.evaluate(() => Object.assign(window.previewLocation, { requestResult: 'denied' }));
  await getButton(page, t('map:myLocation')).click();
  await captureScreen(page, 'map-offline-location-denied');
});

test('territory', async ({ openPhone, captureScreen, t }) => {
  const { logins } = await createSampleCouple();
  const page = await openPhone(logins[0]);
  await page.getByTestId('claimed-area-11440124').waitFor();
  await page.getByText('/ 467').click();
  await captureScreen(page, 'territory');

  await getButton(page, t('territory:share.title')).click();
  await captureScreen(page, 'territory-share');
  await getButton(page, t('actions.close')).click();

  await page.getByRole('radio', { name: t('territory:lists.regions') }).click();
  await page.mouse.wheel(0, 300);
  await captureScreen(page, 'territory-regions');

  await getButton(page, /^(Seoul|서울),/).click();
  await captureScreen(page, 'territory-region');

  await getButton(page, /^(Mapo-gu|마포구),/).click();
  await captureScreen(page, 'territory-district');
});
