import { pointer } from 'd3-selection';
import { useRef } from 'react';

const LONG_PRESS_DELAY_MS = 500;
// A double click zooms, so a press is reported only once no second click has followed.
const DOUBLE_CLICK_INTERVAL_MS = 220;
const MOVE_TOLERANCE = 8;

/** Returns DOM handlers that call `onPress` or `onLongPress` with the pressed `[x, y]` pixel. */
export function usePressHandlers({ onPress, onLongPress }) {
  const pressRef = useRef({ pixel: [0, 0] });
  const getPixel = (event) => pointer(event.nativeEvent, event.currentTarget);
  const cancelPendingPress = () => clearTimeout(pressRef.current.timer);

  return {
    onPointerDown(event) {
      cancelPendingPress();
      const press = { pixel: getPixel(event), isLong: false };
      pressRef.current = press;
      if (event.isPrimary) {
        press.timer = setTimeout(() => {
          press.isLong = true;
          onLongPress(press.pixel);
        }, LONG_PRESS_DELAY_MS);
      }
    },
    onPointerMove(event) {
      const [x, y] = getPixel(event);
      const [startX, startY] = pressRef.current.pixel;
      if (Math.hypot(x - startX, y - startY) > MOVE_TOLERANCE) {
        cancelPendingPress();
      }
    },
    onPointerUp: cancelPendingPress,
    onPointerLeave: cancelPendingPress,
    onClick(event) {
      const press = pressRef.current;
      if (!press.isLong && event.detail === 1) {
        press.timer = setTimeout(onPress, DOUBLE_CLICK_INTERVAL_MS, getPixel(event));
      }
    },
    onContextMenu: (event) => event.preventDefault(),
  };
}
