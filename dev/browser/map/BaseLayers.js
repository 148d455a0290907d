import { memo } from 'react';
import { useLanguage } from '../../../contexts/LanguageContext.js';
import {
  filterAreaCodesInBounds,
  getArea,
  listDistrictCodes,
  listDongCodesInBounds,
  listRegionCodes,
} from '../../../domain/areas/areaCatalog.js';
import { formatAreaName } from '../../../domain/areas/areaLabels.js';
import { getAreaPath } from '../../../domain/areas/areaPaths.js';
import { convertRegionToBounds } from '../../../utils/mapRegion.js';
import { getFrame, getPixelOf, getRegion } from './camera.js';

const MIN_DISTRICT_SCALE = 0.03;
const MIN_DONG_SCALE = 0.35;
const LABEL_SPACING = { x: 84, y: 26 };

function listVisibleAreaCodes({ camera, size }) {
  const bounds = convertRegionToBounds(getRegion(camera, getFrame(size)));
  if (camera.k >= MIN_DONG_SCALE) {
    return listDongCodesInBounds(bounds);
  }
  return filterAreaCodesInBounds(
    camera.k >= MIN_DISTRICT_SCALE ? listDistrictCodes() : listRegionCodes(),
    bounds,
  );
}

const LandArea = memo(function LandArea({ areaCode }) {
  return <path className="map-land" d={getAreaPath(areaCode)} />;
});

export function LandLayer({ view }) {
  return listVisibleAreaCodes(view).map((code) => <LandArea key={code} areaCode={code} />);
}

export function LabelLayer({ view }) {
  const language = useLanguage();
  const labels = [];
  for (const code of listVisibleAreaCodes(view)) {
    const [x, y] = getPixelOf(view.camera, getArea(code));
    const isOverlapping = (label) =>
      Math.abs(label.x - x) < LABEL_SPACING.x && Math.abs(label.y - y) < LABEL_SPACING.y;
    if (!labels.some(isOverlapping)) {
      labels.push({ code, x, y });
    }
  }

  return labels.map(({ code, x, y }) => (
    <text key={code} className="map-label" x={x} y={y}>
      {formatAreaName(code, language)}
    </text>
  ));
}
