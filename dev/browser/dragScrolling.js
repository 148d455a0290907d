const DRAG_THRESHOLD_PIXELS = 8;

const HORIZONTAL_AXIS = { coordinate: 'clientX', offset: 'scrollLeft', overflow: 'overflowX' };
const VERTICAL_AXIS = { coordinate: 'clientY', offset: 'scrollTop', overflow: 'overflowY' };

/** Returns the nearest ancestor that scrolls on `axis`, unless a closer one handles drags itself. */
function findScrollContainer(element, axis) {
  if (!element || element.matches('input, textarea')) {
    return null;
  }
  const style = getComputedStyle(element);
  if (style.touchAction === 'none') {
    return null;
  }
  return style[axis.overflow] === 'auto'
    ? element
    : findScrollContainer(element.parentElement, axis);
}

/** Returns null until `moveEvent` is far enough from `downEvent` on an axis that scrolls. */
function startDrag(downEvent, moveEvent) {
  const getDistance = ({ coordinate }) => Math.abs(moveEvent[coordinate] - downEvent[coordinate]);
  const axis =
    getDistance(HORIZONTAL_AXIS) > getDistance(VERTICAL_AXIS) ? HORIZONTAL_AXIS : VERTICAL_AXIS;
  if (getDistance(axis) < DRAG_THRESHOLD_PIXELS) {
    return null;
  }
  const container = findScrollContainer(downEvent.target, axis);
  return (
    container && { container, axis, origin: container[axis.offset] + downEvent[axis.coordinate] }
  );
}

/** Makes a mouse drag scroll as a touch does. A wheel alone cannot reach the end of a chip row. */
export function enableDragScrolling() {
  let downEvent = null;
  let drag = null;

  const handlers = {
    pointerdown(event) {
      downEvent = event.pointerType === 'mouse' ? event : null;
      drag = null;
    },
    pointermove(event) {
      if (downEvent && event.buttons === 1) {
        drag ??= startDrag(downEvent, event);
        if (drag) {
          drag.container[drag.axis.offset] = drag.origin - event[drag.axis.coordinate];
        }
      }
    },
    // Releasing a drag must not press the row under the pointer. A keyboard click has detail 0.
    click(event) {
      if (drag && event.detail > 0) {
        event.stopPropagation();
      }
    },
  };
  for (const [eventName, handler] of Object.entries(handlers)) {
    window.addEventListener(eventName, handler, { capture: true });
  }
}
