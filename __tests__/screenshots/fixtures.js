import axe from 'axe-core';
import {
  buildSampleRecords,
  SAMPLE_HISTORY_DAYS,
} from '../../dev/sampleData/buildSampleRecords.js';
import { createTranslator } from '../../services/translator.js';
import { addCalendarDays, toCalendarDate } from '../../utils/calendarDate.js';
import { createSeededCouple, test as endToEndTest, expect } from '../e2e/support/fixtures.js';

// Together these cover both themes, languages and widths.
const AUDITED_VARIANTS = ['en-light-390', 'ko-dark-320'];
const LAYOUT_DELAY_MS = 400;

async function listSeriousViolations(page) {
  await page.evaluate(`window.axe || (() => { ${axe.source} })(), undefined`);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
    );
}

/** Seeds a private copy of the sample couple and resolves with `{ coupleId, logins }`. */
export function createSampleCouple(names) {
  const startDate = addCalendarDays(toCalendarDate(Date.now()), -SAMPLE_HISTORY_DAYS);
  return createSeededCouple({ names, startDate, buildRecords: buildSampleRecords });
}

export const test = endToEndTest.extend({
  /** Translates a key into the project's language, so that one scene finds its controls in both. */
  t: ({ locale }, provide) => provide(createTranslator(locale).t),

  /** `captureScreen(page, name)` saves build/screenshots/VARIANT/NAME.png and audits it with axe. */
  async captureScreen({ locale, colorScheme, viewport }, provide) {
    const variant = `${locale}-${colorScheme}-${viewport.width}`;
    await provide(async (page, name) => {
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `build/screenshots/${variant}/${name}.png` });
      if (AUDITED_VARIANTS.includes(variant)) {
        expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
      }
    });
  },
});
