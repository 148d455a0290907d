import { countBy, range, sumBy } from 'es-toolkit';
import { assert, constantFrom, double, infiniteStream, integer, property } from 'fast-check';
import { createRandom } from '../../../benchmarks/support/random.js';
import { listDongCodes, listRegionCodes } from '../../../domain/areas/areaCatalog.js';
import { buildSpinFields, drawDongCode, listSpinHistory } from '../../../domain/roulette.js';
import { planWheelStop, SEGMENT_COUNT, SEGMENT_DEGREES } from '../../../domain/rouletteWheel.js';
import { buildWishAreaFields, findSpinWish, findWishArea } from '../../../domain/wishArea.js';
import { createSpin, createWish, LOCATIONS, USER_ID } from '../../support/recordFactories.js';

const DONG_CODES = listDongCodes();
const BUSAN_CODE = LOCATIONS.haeundae.regionCode;
const YEONNAM_CODE = LOCATIONS.yeonnam.dongCode;
const LARGEST_RANDOM_NUMBER = 1 - Number.EPSILON / 2;

/** Draws once from the middle of each of `intervalCount` equal intervals of [0, 1). */
function drawFromEachInterval(intervalCount, options) {
  return range(intervalCount).map((index) =>
    drawDongCode({ ...options, getRandomNumber: () => (index + 0.5) / intervalCount }),
  );
}

/** Returns how many standard deviations the chi-square of `draws` lies from that of a fair draw. */
function computeChiSquareDeviation(draws, eligibleCodes) {
  const countsByCode = countBy(draws, (dongCode) => dongCode);
  const expectedCount = draws.length / eligibleCodes.length;
  const chiSquare = sumBy(
    eligibleCodes,
    (code) => ((countsByCode[code] ?? 0) - expectedCount) ** 2 / expectedCount,
  );
  const degreesOfFreedom = eligibleCodes.length - 1;
  return Math.abs(chiSquare - degreesOfFreedom) / Math.sqrt(2 * degreesOfFreedom);
}

describe('drawDongCode', () => {
  test('can draw each of the 5,066 dongs', () => {
    expect(drawFromEachInterval(5066, { previousDongCode: null })).toEqual(DONG_CODES);
  });

  test.each([DONG_CODES[0], YEONNAM_CODE, DONG_CODES.at(-1)])(
    'gives every dong but the previous result %s one interval',
    (previousDongCode) => {
      const draws = drawFromEachInterval(5065, { previousDongCode });

      expect(draws.sort()).toEqual(DONG_CODES.filter((code) => code !== previousDongCode));
    },
  );

  test.each([0, LARGEST_RANDOM_NUMBER])(
    'does not repeat when the number is always %d',
    (number) => {
      const getRandomNumber = () => number;
      const previousDongCode = drawDongCode({ getRandomNumber });

      const dongCode = drawDongCode({ previousDongCode, getRandomNumber });

      expect(DONG_CODES).toContain(dongCode);
      expect(dongCode).not.toBe(previousDongCode);
    },
  );

  test('keeps a whole region eligible when the previous result lies outside it', () => {
    const busanCodes = listDongCodes(BUSAN_CODE);
    const options = { regionCode: BUSAN_CODE, previousDongCode: YEONNAM_CODE };

    expect(drawFromEachInterval(busanCodes.length, options)).toEqual(busanCodes);
  });

  test('passes a chi-square test over consecutive spins', () => {
    const drawCount = 20 * DONG_CODES.length;
    const getRandomNumber = createRandom(1).nextNumber;
    const draws = [];
    while (draws.length < drawCount) {
      draws.push(drawDongCode({ previousDongCode: draws.at(-1), getRandomNumber }));
    }

    expect(computeChiSquareDeviation(draws, DONG_CODES)).toBeLessThan(3);
  });

  // One doubled dong would vanish in the national statistic, so this test uses a single region.
  test('passes a chi-square test that includes the dong after the previous result', () => {
    const previousDongCode = LOCATIONS.haeundae.dongCode;
    const eligibleCodes = listDongCodes(BUSAN_CODE).filter((code) => code !== previousDongCode);
    const drawCount = 300 * eligibleCodes.length;
    const getRandomNumber = createRandom(2).nextNumber;

    const draws = range(drawCount).map(() =>
      drawDongCode({ regionCode: BUSAN_CODE, previousDongCode, getRandomNumber }),
    );

    expect(computeChiSquareDeviation(draws, eligibleCodes)).toBeLessThan(3);
  });

  test('rejects an unknown regionCode', () => {
    expect(() => drawDongCode({ regionCode: '99', getRandomNumber: () => 0 })).toThrow(RangeError);
  });
});

describe('planWheelStop', () => {
  const randomNumber = integer({ min: 0, max: 999_999 }).map((value) => value / 1_000_000);

  function assertForEveryStop(checkStop) {
    assert(
      property(
        constantFrom(null, ...listRegionCodes()),
        double({ min: -100_000, max: 100_000, noNaN: true }),
        constantFrom(-8, -3, 4, 8),
        infiniteStream(randomNumber),
        (regionCode, startRotation, turnCount, numbers) => {
          const draw = { regionCode, getRandomNumber: () => numbers.next().value };
          const request = { ...draw, dongCode: drawDongCode(draw), startRotation, turnCount };
          checkStop(planWheelStop(request), request);
        },
      ),
    );
  }

  test('stops with the segment of the result under the pointer', () => {
    assertForEveryStop(({ dongCodes, rotation }, { dongCode }) => {
      const pointedIndex = Math.round(-rotation / SEGMENT_DEGREES) % SEGMENT_COUNT;

      expect(dongCodes.at(pointedIndex)).toBe(dongCode);
    });
  });

  test('makes turnCount whole turns in the direction of its sign', () => {
    assertForEveryStop(({ rotation }, { startRotation, turnCount }) => {
      const turnsMade = (Math.sign(turnCount) * (rotation - startRotation)) / 360;

      expect(turnsMade).toBeGreaterThan(Math.abs(turnCount) - 0.001);
      expect(turnsMade).toBeLessThan(Math.abs(turnCount) + 1.001);
    });
  });

  test('labels each segment with a different dong of the region', () => {
    assertForEveryStop(({ dongCodes }, { regionCode }) => {
      const eligibleCodes = listDongCodes(regionCode ?? '');

      expect(eligibleCodes.filter((code) => dongCodes.includes(code))).toHaveLength(SEGMENT_COUNT);
    });
  });
});

describe('spin history', () => {
  test('puts a new spin first even when the clock is behind the previous spin', () => {
    const previousSpin = createSpin({ spunAt: 5000 });
    const fields = { dongCode: YEONNAM_CODE, userId: USER_ID, previousSpin, nowMs: 1000 };
    const spin = createSpin(buildSpinFields(fields));

    expect(listSpinHistory([previousSpin, spin])).toEqual([spin, previousSpin]);
  });

  test('omits a dong that is not bundled', () => {
    expect(listSpinHistory([createSpin({ dongCode: '99999999' })])).toEqual([]);
  });
});

describe('wish areas', () => {
  test('the wish of every dong resolves to that dong', () => {
    const buildWish = (dongCode) => buildWishAreaFields({ dongCode, language: 'en' });

    expect(DONG_CODES.map((dongCode) => buildWish(dongCode).dongCode)).toEqual(DONG_CODES);
  });

  test('a saved spin has no wish once that is deleted', () => {
    const places = [createWish({ isWishArea: true, deleted: true })];

    expect(findSpinWish(createSpin({ saved: true }), places)).toBeUndefined();
  });

  test('findWishArea ignores a wish for a venue and a deleted wish area', () => {
    const places = [createWish(), createWish({ isWishArea: true, deleted: true })];

    expect(findWishArea(YEONNAM_CODE, places)).toBeUndefined();
  });
});
