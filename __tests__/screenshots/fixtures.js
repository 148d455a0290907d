import axe from 'axe-core';
import { TYPOGRAPHY } from '../../constants/theme.js';
import {
  buildSampleRecords,
  SAMPLE_HISTORY_DAYS,
} from '../../dev/sampleData/buildSampleRecords.js';
import { createTranslator } from '../../services/translator.js';
import { addCalendarDays, toCalendarDate } from '../../utils/calendarDate.js';
import { createSeededCouple, test as endToEndTest, expect } from '../e2e/support/fixtures.js';

// Together these cover both themes, languages and widths.
const AUDITED_VARIANTS = ['en-390-light', 'ko-320-dark'];
const LAYOUT_DELAY_MS = 250;

async function listSeriousViolations(page) {
  await page.evaluate(`window.axe || (() => { ${axe.source} })(), undefined`);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
    );
}

/** Resolves after the next frame, which is when the page learns of the change. */
async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Browsers have no font scale, so this overrides the inline sizes that the Text component sets. */
function buildFontScaleCss(fontScale) {
  const buildRule = (property, pixels) =>
    `:not(text)[style*="Pretendard"][style*="${property}: ${pixels}px"] { ${property}: ${pixels * fontScale}px !important; }`;
  return Object.values(TYPOGRAPHY)
    .flatMap(({ fontSize, lineHeight = fontSize }) => [
      buildRule('font-size', fontSize),
      buildRule('line-height', lineHeight),
    ])
    .join('\n');
}

/** Seeds a private copy of the sample couple and resolves with `{ coupleId, logins }`. */
export function createSampleCouple(names) {
  const startDate = addCalendarDays(toCalendarDate(Date.now()), -SAMPLE_HISTORY_DAYS);
  return createSeededCouple({ names, startDate, buildRecords: buildSampleRecords });
}

export const test = endToEndTest.extend({
  /** Translates a key into the project's language, so that one scene finds its controls in both. */
  t: ({ locale }, provide) => provide(createTranslator(locale).t),

  /** Text is this many times its normal size, as under the phone's font size setting. */
  fontScale: [1, { option: true }],

  /**
   * `captureScreen(page, name)` saves build/screenshots/PROJECT-THEME/NAME.png in both themes, and
   * audits the page with axe.
   */
  async captureScreen({ fontScale }, provide, { project }) {
    await provide(async (page, name) => {
      if (fontScale !== 1) {
        await page.addStyleTag({ content: buildFontScaleCss(fontScale) });
      }
      // Light comes first, because a page that is still rendering can miss a theme change.
      for (const colorScheme of ['light', 'dark']) {
        const variant = `${project.name}-${colorScheme}`;
        await setColorScheme(page, colorScheme);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: `build/screenshots/${variant}/${name}.png` });
        if (AUDITED_VARIANTS.includes(variant)) {
          expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
        }
      }
      await setColorScheme(page, 'light');
    });
  },
});
