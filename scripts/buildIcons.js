// Draws the PNG files in assets/. The mark is a map pin that holds a heart.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { LIGHT_THEME } from '../constants/theme.js';
import { getMainlandBounds, listDongCodesInBounds } from '../domain/areas/areaCatalog.js';
import { fitViewport, joinAreaPaths } from '../domain/areas/areaPaths.js';
import playwrightConfig from '../playwright.config.js';

const CANVAS_SIZE = 1024;
const BACKDROP_DISTRICT_CODE = '11170';
const SHADED_DONG_INTERVAL = 3;

// Both shapes are centred on the pin's head.
const PIN_PATH = 'M-26 362L-203 162A260 260 0 1 1 203 162L26 362Q0 390 -26 362Z';
const HEART_PATH =
  'M0 140C-60 96 -142 44 -142 -30C-142 -112 -40 -136 0 -60C40 -136 142 -112 142 -30C142 44 60 96 0 140Z';

/** The heart is a hole when `heartColor` is `none`, as a one-colour icon needs. */
function drawMark({ scale, heartColor = LIGHT_THEME.colors.accent }) {
  return `
    <g transform="translate(512 512) scale(${scale}) translate(0 -54)">
      <path d="${PIN_PATH}${HEART_PATH}" fill="white" fill-rule="evenodd"/>
      <path d="${HEART_PATH}" fill="${heartColor}" stroke="${heartColor}" stroke-width="4"/>
    </g>`;
}

function drawBackdrop() {
  const [startColor, endColor] = LIGHT_THEME.headerGradient;
  const size = { width: CANVAS_SIZE, height: CANVAS_SIZE };
  const { viewBox, unitsPerPixel, visibleBounds } = fitViewport(
    getMainlandBounds(BACKDROP_DISTRICT_CODE),
    size,
  );
  const dongCodes = listDongCodesInBounds(visibleBounds);
  const shadedCodes = dongCodes.filter((_code, index) => index % SHADED_DONG_INTERVAL === 0);
  return `
    <linearGradient id="brand" x2="0.6" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#brand)"/>
    <svg viewBox="${viewBox}" fill="none" stroke="white" opacity="0.16" stroke-linejoin="round">
      <path d="${joinAreaPaths(shadedCodes)}" fill="white" fill-opacity="0.6" stroke="none"/>
      <path d="${joinAreaPaths(dongCodes)}" stroke-width="${4 * unitsPerPixel}"/>
    </svg>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, contents: drawBackdrop() + drawMark({ scale: 1.02 }) },
  // Android shows only the middle two thirds of an adaptive icon.
  { name: 'adaptive-foreground', size: 1024, contents: drawMark({ scale: 0.7 }) },
  {
    name: 'adaptive-monochrome',
    size: 1024,
    contents: drawMark({ scale: 0.7, heartColor: 'none' }),
  },
  { name: 'adaptive-background', size: 1024, contents: drawBackdrop() },
  { name: 'splash', size: 1024, contents: drawMark({ scale: 1 }) },
  { name: 'notification-icon', size: 96, contents: drawMark({ scale: 1.4, heartColor: 'none' }) },
];

const browser = await chromium.launch(playwrightConfig.use.launchOptions);
for (const { name, size, contents } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" style="position: fixed; inset: 0">${contents}</svg>`,
  );
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
