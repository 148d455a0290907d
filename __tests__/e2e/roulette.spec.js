import { listDongCodes } from '../../domain/areas/areaCatalog.js';
import { formatAreaName, formatAreaParents } from '../../domain/areas/areaLabels.js';
import { createSeededCouple, expect, test } from './support/fixtures.js';

async function openRoulette(openPhone, contextOptions) {
  const { logins } = await createSeededCouple();
  const page = await openPhone(logins[0], contextOptions);
  await page.getByRole('button', { name: 'Where next?' }).click();
  return page;
}

/** Resolves with the code of the dong whose name, district and region the result shows. */
async function readResultDongCode(page) {
  const [name, parents] = (await page.getByTestId('roulette-result').innerText()).split('\n');
  return listDongCodes().find(
    (code) => formatAreaName(code, 'en') === name && formatAreaParents(code, 'en') === parents,
  );
}

/** Resolves with the label that is drawn nearest to straight above the wheel's centre. */
function readPointedLabel(page) {
  return page.getByRole('img', { name: 'Roulette wheel' }).evaluate((wheel) => {
    const getCentre = (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    };
    const hub = getCentre(wheel);
    const getAngleFromTop = (label) => {
      const { x, y } = getCentre(label);
      return Math.abs(Math.atan2(x - hub.x, hub.y - y));
    };
    const labels = [...wheel.querySelectorAll('text')];
    return labels.sort((first, second) => getAngleFromTop(first) - getAngleFromTop(second))[0]
      .textContent;
  });
}

test('acceptance check 8: Roulette', async ({ openPhone }) => {
  const page = await openRoulette(openPhone);

  await page.getByRole('img', { name: 'Roulette wheel' }).click();
  const firstDongCode = await readResultDongCode(page);
  await page.getByRole('button', { name: 'Spin again' }).click();
  await expect.poll(() => readResultDongCode(page)).not.toBe(firstDongCode);

  expect(firstDongCode).toBeDefined();
  expect(await readResultDongCode(page)).toBeDefined();
});

test('a flicked wheel stops with the pointer on the result', async ({ openPhone }) => {
  const page = await openRoulette(openPhone, { reducedMotion: 'no-preference' });
  const wheel = page.getByRole('img', { name: 'Roulette wheel' });
  await wheel.hover();
  const { x, y, width } = await wheel.boundingBox();

  // Explicit timestamps give the flick the same velocity on a busy machine.
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const eventTypes = ['mousePressed', ...Array(8).fill('mouseMoved'), 'mouseReleased'];
  for (const [index, type] of eventTypes.entries()) {
    await session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: x + width / 4 + 16 * index,
      y: y + 60,
      timestamp: startSeconds + 0.01 * index,
    });
  }

  const resultName = await page.getByTestId('roulette-result').getByRole('heading').innerText();
  expect(await readPointedLabel(page)).toBe(resultName);
});
