import { memo } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { DOKDO_LOCATION, DOKDO_REGION_CODE } from '../../constants/areas.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { fitViewport, projectPoint } from '../../domain/areas/areaPaths.js';
import { getLayerBounds, listLayerAreaCodes } from '../../domain/claims.js';
import { ClaimPaths } from './ClaimPaths.js';

/** The palette of a map on the brand gradient. */
export const ON_PRIMARY_PALETTE = {
  unclaimed: 'rgba(255, 255, 255, 0.1)',
  claimed: '#FFD3E0',
  stroke: 'rgba(255, 255, 255, 0.3)',
};

const NO_CLAIMS = new Map();
const DOKDO_POINT = projectPoint(DOKDO_LOCATION);

/** Returns the viewport of a TerritoryMap; its `toPixels` positions views above the map. */
export function fitLayerViewport(layer, { width, height }) {
  return fitViewport(getLayerBounds(layer), { width, height, padding: 2 });
}

/** Draws the `seoul` or `korea` layer with its `claims` shaded. ClaimPaths describes `palette`. */
export const TerritoryMap = memo(function TerritoryMap({
  layer,
  claims = NO_CLAIMS,
  width,
  height,
  palette,
}) {
  const { colors } = useTheme();
  const { viewBox, unitsPerPixel } = fitLayerViewport(layer, { width, height });

  return (
    <Svg aria-hidden width={width} height={height} viewBox={viewBox}>
      <ClaimPaths
        areaCodes={listLayerAreaCodes(layer)}
        claims={claims}
        strokeWidth={0.5 * unitsPerPixel}
        palette={palette}
      />
      {layer === 'korea' && (
        <Circle
          cx={DOKDO_POINT.x}
          cy={DOKDO_POINT.y}
          r={1.5 * unitsPerPixel}
          fill={
            claims.has(DOKDO_REGION_CODE)
              ? (palette?.claimed ?? colors.claimed)
              : colors.borderStrong
          }
        />
      )}
    </Svg>
  );
});
