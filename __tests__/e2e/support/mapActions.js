import { expect } from '@playwright/test';
import { projectPoint } from '../../../domain/areas/areaPaths.js';

/** Returns the page pixel at which the Map tab currently draws `location`. */
function getMapPixel(page, location) {
  return page
    .getByTestId('territory-map')
    .locator('> svg > g')
    .evaluate((plane, point) => {
      const { x, y } = DOMPoint.fromPoint(point).matrixTransform(plane.getScreenCTM());
      return [x, y];
    }, projectPoint(location));
}

export async function pressMap(page, location) {
  await page.mouse.click(...(await getMapPixel(page, location)));
}

/** Holds the pointer at `location` until the place form opens. */
export async function longPressMap(page, location) {
  await page.mouse.move(...(await getMapPixel(page, location)));
  await page.mouse.down();
  await expect(page.getByTestId('place-form')).toBeVisible();
  await page.mouse.up();
}
