import { memo } from 'react';
import { useMapTheme } from '../../components/map/useMapTheme.js';
import { CLAIM_OPACITIES } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { getShadeStep } from '../../domain/claims.js';
import {
  isStreetZoom,
  listAreaShapes,
  listVisibleAreaCodes,
} from '../../domain/map/areaOverlays.js';
import { useClaims } from '../../hooks/useRecords.js';
import { useOverlayInput } from './useOverlayInput.js';

// The fill fades as the map zooms in, so that street names stay readable through it.
const FILL_OPACITY_SCALES = { overview: 0.78, street: 0.45 };
const OUTLINE_OPACITY = 0.45;

function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

// Every prop is a primitive, so an area re-renders only when its own style changes.
const AreaPolygons = memo(function AreaPolygons({ areaCode, ...props }) {
  const { Polygon } = useAdapters().maps;
  return listAreaShapes(areaCode).map((shape, index) => (
    <Polygon key={index} {...shape} {...props} />
  ));
});

/** Shades the claimed areas of `viewport` by visit count, and outlines the others. */
export const AreaOverlays = memo(function AreaOverlays({ layer, viewport }) {
  const { colors } = useMapTheme();
  const claims = useOverlayInput(useClaims());
  const opacityScale = FILL_OPACITY_SCALES[isStreetZoom(viewport.zoom) ? 'street' : 'overview'];
  const stylesByStep = CLAIM_OPACITIES.map((opacity, step) => ({
    fillColor: applyOpacity(colors.claimed, opacity * opacityScale),
    strokeColor: step === 0 ? applyOpacity(colors.claimed, OUTLINE_OPACITY) : colors.surface,
    strokeWidth: 0.75,
  }));

  return listVisibleAreaCodes({ layer, claims, viewport }).map((areaCode) => (
    <AreaPolygons
      key={areaCode}
      testID={`${claims.has(areaCode) ? 'claimed' : 'unclaimed'}-area-${areaCode}`}
      areaCode={areaCode}
      {...stylesByStep[getShadeStep(claims.get(areaCode))]}
    />
  ));
});

export function SelectedAreaOutline({ areaCode }) {
  const { colors } = useMapTheme();
  return (
    // The key keeps a native polygon from being reused for another geometry.
    <AreaPolygons
      key={areaCode}
      testID={`selected-area-${areaCode}`}
      areaCode={areaCode}
      fillColor="transparent"
      strokeColor={colors.claimed}
      strokeWidth={3}
      zIndex={1}
    />
  );
}
