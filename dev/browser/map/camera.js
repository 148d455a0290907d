// A camera is a d3-zoom transform from the plane of domain/areas/areaPaths.js to pixels.
import { zoomIdentity } from 'd3-zoom';
import { projectPoint, unprojectPoint } from '../../../domain/areas/areaPaths.js';
import { convertRegionToBounds, fromCoordinate, toCoordinate } from '../../../utils/mapRegion.js';

/** The pixels per unit from which the base map draws each level. */
export const MIN_SCALES = { district: 0.03, dong: 0.29 };

export function getLocationAt(camera, pixel) {
  const [x, y] = camera.invert(pixel);
  return unprojectPoint({ x, y });
}

export function getPixelOf(camera, location) {
  const { x, y } = projectPoint(location);
  return camera.apply([x, y]);
}

/** Returns the pixel rectangle of a map of `size` that `mapPadding` leaves free. */
export function getFrame({ width, height }, { top = 0, right = 0, bottom = 0, left = 0 } = {}) {
  return { left, top, right: width - right, bottom: height - bottom };
}

function getFrameCenter({ left, top, right, bottom }) {
  return [(left + right) / 2, (top + bottom) / 2];
}

/** Returns the camera that centres `region` in `frame` and shows all of it. */
export function fitCamera(region, frame) {
  const { south, west, north, east } = convertRegionToBounds(region);
  const topLeft = projectPoint({ lat: north, lng: west });
  const bottomRight = projectPoint({ lat: south, lng: east });
  const center = projectPoint(fromCoordinate(region));
  const scale = Math.min(
    (frame.right - frame.left) / (bottomRight.x - topLeft.x),
    (frame.bottom - frame.top) / (bottomRight.y - topLeft.y),
  );
  return zoomIdentity
    .translate(...getFrameCenter(frame))
    .scale(scale)
    .translate(-center.x, -center.y);
}

export function getRegion(camera, frame) {
  const topLeft = getLocationAt(camera, [frame.left, frame.top]);
  const bottomRight = getLocationAt(camera, [frame.right, frame.bottom]);
  return {
    ...toCoordinate(getLocationAt(camera, getFrameCenter(frame))),
    latitudeDelta: topLeft.lat - bottomRight.lat,
    longitudeDelta: bottomRight.lng - topLeft.lng,
  };
}

export function getVisibleBounds({ camera, size }) {
  const { lat: north, lng: west } = getLocationAt(camera, [0, 0]);
  const { lat: south, lng: east } = getLocationAt(camera, [size.width, size.height]);
  return { south, west, north, east };
}
