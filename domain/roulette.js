import { compareStrings } from '../utils/text.js';
import { isKnownAreaCode, listDongCodes } from './areas/areaCatalog.js';

/**
 * Draws uniformly from the dongs of `regionCode`, or of the country when it is omitted, except
 * `previousDongCode`. `getRandomNumber` returns a number in [0, 1) and is called once.
 */
export function drawDongCode({ previousDongCode, regionCode, getRandomNumber }) {
  const parentCode = regionCode ?? '';
  const dongCodes = listDongCodes(parentCode);
  if (dongCodes.length === 0) {
    throw new RangeError(`regionCode must name a bundled region, received ${regionCode}`);
  }

  // The last dong takes over the index of the previous one, so every other dong has one index.
  const isPreviousEligible =
    isKnownAreaCode(previousDongCode) && previousDongCode.startsWith(parentCode);
  const indexCount = isPreviousEligible ? dongCodes.length - 1 : dongCodes.length;
  const dongCode = dongCodes[Math.floor(getRandomNumber() * indexCount)];
  return dongCode === previousDongCode ? dongCodes.at(-1) : dongCode;
}

/**
 * Returns `spins` newest first, so the first is the couple's previous result. It omits a dong that
 * this version's boundaries lack, which a partner with another app version can draw.
 */
export function listSpinHistory(spins) {
  return spins
    .filter((spin) => isKnownAreaCode(spin.dongCode))
    .sort((first, second) => second.spunAt - first.spunAt || compareStrings(first.id, second.id));
}

/** Returns the fields of a spin that follows `previousSpin` even when this phone's clock is slow. */
export function buildSpinFields({ dongCode, userId, previousSpin, nowMs }) {
  const spunAt = previousSpin ? Math.max(nowMs, previousSpin.spunAt + 1) : nowMs;
  return { dongCode, spunBy: userId, spunAt, saved: false };
}
