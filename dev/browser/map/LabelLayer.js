import { orderBy } from 'es-toolkit/array';
import { useLanguage } from '../../../contexts/LanguageContext.js';
import {
  filterAreaCodesInBounds,
  getArea,
  getMainlandBounds,
  listDistrictCodes,
  listDongCodesInBounds,
  listRegionCodes,
} from '../../../domain/areas/areaCatalog.js';
import { formatAreaName } from '../../../domain/areas/areaLabels.js';
import { getPixelOf, getVisibleBounds, MIN_SCALES } from './camera.js';

const CHARACTER_WIDTHS = { en: 5.4, ko: 9 };
const LABEL_GAP = { x: 12, y: 30 };
const MARKER_WIDTH = 32;
const LABEL_SHIFT = 40;
// A label may overhang its area, up to this multiple of the area's width.
const MAX_OVERHANG_RATIOS = { region: 2.5, district: 0.95, dong: 1 };

function listLabelledAreaCodes(view) {
  const bounds = getVisibleBounds(view);
  if (view.camera.k >= MIN_SCALES.dong) {
    return listDongCodesInBounds(bounds);
  }
  const areaCodes = view.camera.k >= MIN_SCALES.district ? listDistrictCodes() : listRegionCodes();
  return filterAreaCodesInBounds(areaCodes, bounds);
}

function measureLabel(areaCode, camera, language) {
  const area = getArea(areaCode);
  const { west, east } = getMainlandBounds(areaCode);
  const [x, y] = getPixelOf(camera, area);
  const [left] = getPixelOf(camera, { lat: area.lat, lng: west });
  const [right] = getPixelOf(camera, { lat: area.lat, lng: east });
  // "Bundang-gu, Seongnam-si" is labelled without its city.
  const [text] = formatAreaName(areaCode, language).split(',');
  const maxWidth = (right - left) * MAX_OVERHANG_RATIOS[area.level];
  return { ...area, text, x, y, width: text.length * CHARACTER_WIDTHS[language], maxWidth };
}

function isLabelLegible({ x, y, width, maxWidth }, { left, top, right, bottom }) {
  const isInFrame = x - width / 2 > left && x + width / 2 < right && y > top && y < bottom;
  return isInFrame && width <= maxWidth;
}

function areBoxesOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + LABEL_GAP.x &&
    Math.abs(first.y - second.y) < LABEL_GAP.y
  );
}

/** Returns `label` clear of `markerBoxes`, or undefined. Only a large area has room to shift it. */
function avoidMarkers(label, markerBoxes) {
  const offsets = label.maxWidth > 4 * LABEL_SHIFT ? [0, LABEL_SHIFT, -LABEL_SHIFT] : [0];
  return offsets
    .map((offset) => ({ ...label, y: label.y + offset }))
    .find((shiftedLabel) => !markerBoxes.some((box) => areBoxesOverlapping(box, shiftedLabel)));
}

/** Names the areas that have room for it. Seoul's win an overlap, and then the wider area. */
export function LabelLayer({ view, frame, markerLocations }) {
  const language = useLanguage();
  const markerBoxes = markerLocations.map((location) => {
    const [x, y] = getPixelOf(view.camera, location);
    return { x, y, width: MARKER_WIDTH };
  });
  const candidates = listLabelledAreaCodes(view)
    .map((areaCode) => measureLabel(areaCode, view.camera, language))
    .map((label) => avoidMarkers(label, markerBoxes))
    .filter((label) => label && isLabelLegible(label, frame));

  const labels = [];
  for (const candidate of orderBy(candidates, ['isSeoul', 'maxWidth'], ['desc', 'desc'])) {
    if (!labels.some((label) => areBoxesOverlapping(label, candidate))) {
      labels.push(candidate);
    }
  }

  return labels.map(({ code, text, x, y }) => (
    <text key={code} className="map-label" x={x} y={y}>
      {text}
    </text>
  ));
}
