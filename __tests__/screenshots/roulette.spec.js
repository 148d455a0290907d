import { listDongCodes } from '../../domain/areas/areaCatalog.js';
import { createSeededCouple } from '../e2e/support/fixtures.js';
import { createSampleCouple, test } from './fixtures.js';

const CHEONGDAM_CODE = '11680104';
const GAGOK_CODE = '43800320';

/** Spins with the random number that selects `dongCode` from the whole country. */
async function spinTo(page, t, dongCode) {
  const randomNumber = (listDongCodes().indexOf(dongCode) + 0.5) / listDongCodes().length;
  await page
    .getByRole('button', { name: t('roulette:spin'), exact: true })
    .evaluate((button, number) => {
      const { random } = Math;
      Math.random = () => number;
      button.click();
      Math.random = random;
    }, randomNumber);
  await page.getByTestId('roulette-result').waitFor();
}

test('roulette with history', async ({ openPhone, captureScreen, t }) => {
  const { logins } = await createSampleCouple();
  const page = await openPhone(logins[0]);
  const pressButton = (key) => page.getByRole('button', { name: t(key), exact: true }).click();

  await pressButton('map:whereNext');
  await page.getByText(t('roulette:history.latest')).waitFor();
  await captureScreen(page, 'roulette-idle');

  await page.getByRole('radio', { name: t('roulette:region.choose') }).click();
  await captureScreen(page, 'roulette-regions');
  await pressButton('actions.close');

  await spinTo(page, t, CHEONGDAM_CODE);
  await captureScreen(page, 'roulette-claimed');
  await page.getByTestId('roulette-result').evaluate((card) => card.scrollIntoView());
  await captureScreen(page, 'roulette-suggestions');

  await pressButton('roulette:history.title');
  await captureScreen(page, 'roulette-history');
});

test('roulette for a new user', async ({ openPhone, captureScreen, t }) => {
  const { logins } = await createSeededCouple({ names: ['Jiwoo'] });
  const page = await openPhone(logins[0], { reducedMotion: 'no-preference' });
  const pressButton = (key) => page.getByRole('button', { name: t(key), exact: true }).click();

  await pressButton('map:whereNext');
  await pressButton('roulette:history.title');
  await page.getByText(t('roulette:history.emptyTitle')).waitFor();
  await captureScreen(page, 'roulette-history-empty');
  await pressButton('roulette:history.emptyAction');

  await spinTo(page, t, GAGOK_CODE);
  await captureScreen(page, 'roulette-result');
  await pressButton('roulette:save.action');
  await captureScreen(page, 'roulette-save');
  await pressButton('actions.save');
  await page.getByRole('button', { name: t('roulette:save.open') }).waitFor();
  await captureScreen(page, 'roulette-saved');

  await pressButton('roulette:spinAgain');
  await captureScreen(page, 'roulette-spinning');
});
