import { memo } from 'react';
import { SEOUL_REGION_CODE } from '../../../constants/areas.js';
import {
  filterAreaCodesInBounds,
  getArea,
  listDistrictCodes,
  listDongCodes,
  listRegionCodes,
} from '../../../domain/areas/areaCatalog.js';
import { buildRingsPath, getAreaPath, joinAreaPaths } from '../../../domain/areas/areaPaths.js';
import { getVisibleBounds, MIN_SCALES } from './camera.js';
import { HAN_RIVER, NORTHERN_LAND } from './scenery.js';

const NORTHERN_LAND_PATH = buildRingsPath([NORTHERN_LAND]);
const RIVER_PATH = buildRingsPath([HAN_RIVER]).replace('Z', '');

const AreaPath = memo(function AreaPath({ areaCode, className }) {
  return <path className={className} d={getAreaPath(areaCode)} />;
});

const DongPaths = memo(function DongPaths({ districtCode }) {
  const className = getArea(districtCode).isSeoul ? 'map-area map-seoul' : 'map-area';
  return <path className={className} d={joinAreaPaths(listDongCodes(districtCode))} />;
});

function renderAreas(areaCodes, className) {
  return areaCodes.map((code) => <AreaPath key={code} areaCode={code} className={className} />);
}

/** Land and boundaries. Each level is simplified separately, so coarser ones fill its gaps. */
export function LandLayer({ view }) {
  const scale = view.camera.k;
  const bounds = getVisibleBounds(view);
  const regionCodes = filterAreaCodesInBounds(listRegionCodes(), bounds);
  const showsDistricts = scale >= MIN_SCALES.district;
  const districtCodes = showsDistricts ? filterAreaCodesInBounds(listDistrictCodes(), bounds) : [];
  const showsAllDongs = scale >= MIN_SCALES.dong;

  return (
    <>
      <path className="map-abroad" d={NORTHERN_LAND_PATH} />
      {renderAreas([...regionCodes, ...districtCodes], 'map-ground')}
      {showsDistricts && <AreaPath areaCode={SEOUL_REGION_CODE} className="map-seoul" />}
      {!showsAllDongs && renderAreas(showsDistricts ? districtCodes : regionCodes, 'map-boundary')}
      {districtCodes
        .filter((code) => showsAllDongs || getArea(code).isSeoul)
        .map((code) => (
          <DongPaths key={code} districtCode={code} />
        ))}
      <path className="map-river" d={RIVER_PATH} />
    </>
  );
}
