// Angles are in degrees, clockwise. The pointer is at the top, where segment 0 is centred at
// rotation 0; the other segments follow it clockwise.
import { listDongCodes } from './areas/areaCatalog.js';

const TURN_DEGREES = 360;
export const SEGMENT_COUNT = 10;
export const SEGMENT_DEGREES = TURN_DEGREES / SEGMENT_COUNT;
export const SPIN_DURATION_MS = 3800;

// Less than half a segment, so that the pointer never stops near a boundary.
const MAX_STOP_OFFSET_DEGREES = 0.3 * SEGMENT_DEGREES;

function normalizeAngle(angle) {
  return ((angle % TURN_DEGREES) + TURN_DEGREES) % TURN_DEGREES;
}

/** Returns one dong per segment, spread evenly over `regionCode` or else over the country. */
export function sampleWheelDongCodes({ regionCode, getRandomNumber }) {
  const dongCodes = listDongCodes(regionCode ?? '');
  const stride = dongCodes.length / SEGMENT_COUNT;
  const offset = Math.floor(getRandomNumber() * dongCodes.length);
  return Array.from(
    { length: SEGMENT_COUNT },
    (_, index) => dongCodes[(offset + Math.floor(index * stride)) % dongCodes.length],
  );
}

/**
 * Returns the `{ dongCodes, rotation }` at which the pointer shows `dongCode`, after at least
 * `turnCount` whole turns from `startRotation`. A negative `turnCount` turns counterclockwise.
 */
export function planWheelStop({ dongCode, regionCode, startRotation, turnCount, getRandomNumber }) {
  const dongCodes = sampleWheelDongCodes({ regionCode, getRandomNumber });
  if (!dongCodes.includes(dongCode)) {
    dongCodes[Math.floor(getRandomNumber() * SEGMENT_COUNT)] = dongCode;
  }

  const stopOffset = (2 * getRandomNumber() - 1) * MAX_STOP_OFFSET_DEGREES;
  const stopAngle = stopOffset - dongCodes.indexOf(dongCode) * SEGMENT_DEGREES;
  const direction = turnCount < 0 ? -1 : 1;
  const partialTurn = direction * normalizeAngle(direction * (stopAngle - startRotation));
  return { dongCodes, rotation: startRotation + turnCount * TURN_DEGREES + partialTurn };
}
