import { groupBy } from 'es-toolkit/array';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import {
  DOKDO_LOCATION,
  DOKDO_REGION_CODE,
  KOREA_BOUNDS,
  SEOUL_REGION_CODE,
} from '../../constants/areas.js';
import { CLAIM_OPACITIES } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { getAreaBounds } from '../../domain/areas/areaCatalog.js';
import { fitViewport, joinAreaPaths, projectPoint } from '../../domain/areas/areaPaths.js';
import { getShadeStep, listLayerAreaCodes } from '../../domain/claims.js';

const NO_CLAIMS = new Map();
const DOKDO_POINT = projectPoint(DOKDO_LOCATION);

/** Returns the viewport of a TerritoryMap; its `toPixels` positions views above the map. */
export function fitLayerViewport(layer, { width, height }) {
  const bounds = layer === 'seoul' ? getAreaBounds(SEOUL_REGION_CODE) : KOREA_BOUNDS;
  return fitViewport(bounds, { width, height, padding: 2 });
}

/**
 * Draws the `seoul` or `korea` layer with its `claims` shaded by visit count. `palette` replaces the
 * theme's `{ unclaimed, claimed, stroke }` colours.
 */
export const TerritoryMap = memo(function TerritoryMap({
  layer,
  claims = NO_CLAIMS,
  width,
  height,
  palette,
}) {
  const { colors } = useTheme();
  const {
    unclaimed = colors.tint,
    claimed = colors.claimed,
    stroke = colors.surface,
  } = palette ?? {};
  const { viewBox, unitsPerPixel } = fitLayerViewport(layer, { width, height });
  const codesByStep = groupBy(listLayerAreaCodes(layer), (code) => getShadeStep(claims.get(code)));

  return (
    <Svg aria-hidden width={width} height={height} viewBox={viewBox}>
      {CLAIM_OPACITIES.map((opacity, step) => (
        <Path
          key={step}
          d={joinAreaPaths(codesByStep[step] ?? [])}
          fill={step === 0 ? unclaimed : claimed}
          fillOpacity={step === 0 ? 1 : opacity}
          fillRule="evenodd"
          stroke={stroke}
          strokeWidth={0.5 * unitsPerPixel}
          strokeLinejoin="round"
        />
      ))}
      {layer === 'korea' && (
        <Circle
          cx={DOKDO_POINT.x}
          cy={DOKDO_POINT.y}
          r={1.5 * unitsPerPixel}
          fill={claims.has(DOKDO_REGION_CODE) ? claimed : colors.borderStrong}
        />
      )}
    </Svg>
  );
});
