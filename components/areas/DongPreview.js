import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext.js';
import { getMainlandBounds, listDongCodesInBounds } from '../../domain/areas/areaCatalog.js';
import { fitViewport, getAreaPath, joinAreaPaths } from '../../domain/areas/areaPaths.js';
import { useLayoutWidth } from '../../hooks/useLayoutWidth.js';
import { useClaims } from '../../hooks/useRecords.js';
import { computeBounds } from '../../utils/geometry.js';

const PIN_BOX_SIZE = 48;

function fitDongViewport({ dongCode, lat, lng, width, height }) {
  const { south, west, north, east } = getMainlandBounds(dongCode);
  const bounds = computeBounds([
    [south, west],
    [north, east],
    [lat, lng],
  ]);
  return fitViewport(bounds, { width, height, padding: 14 });
}

const DongSurroundings = memo(function DongSurroundings(props) {
  const { dongCode, width, height } = props;
  const { colors } = useTheme();
  const claims = useClaims();
  const { viewBox, unitsPerPixel, visibleBounds } = fitDongViewport(props);
  const dongCodes = listDongCodesInBounds(visibleBounds);
  const claimedCodes = dongCodes.filter((code) => claims.has(code));
  const isClaimed = claims.has(dongCode);

  return (
    <Svg aria-hidden width={width} height={height} viewBox={viewBox}>
      <G
        fillRule="evenodd"
        stroke={colors.surface}
        strokeWidth={unitsPerPixel}
        strokeLinejoin="round"
      >
        <Path d={joinAreaPaths(dongCodes)} fill={colors.tint} />
        <Path d={joinAreaPaths(claimedCodes)} fill={colors.claimed} fillOpacity={0.26} />
        <Path
          d={getAreaPath(dongCode)}
          fill={isClaimed ? colors.claimed : colors.surface}
          fillOpacity={isClaimed ? 0.2 : 0.85}
          stroke={colors.link}
          strokeWidth={2 * unitsPerPixel}
          strokeDasharray={isClaimed ? undefined : [4 * unitsPerPixel, 3 * unitsPerPixel]}
        />
      </G>
    </Svg>
  );
});

/**
 * An offline map of a dong among its neighbours, dashed while unclaimed. `location` is
 * `{ dongCode, lat, lng }` inside Korea, and `children` is the pin drawn there.
 */
export function DongPreview({ location: { dongCode, lat, lng }, height, style, children }) {
  const styles = useStyles();
  const [width, handleLayout] = useLayoutWidth();
  const frame = { dongCode, lat, lng, width, height };
  const pin = width > 0 ? fitDongViewport(frame).toPixels({ lat, lng }) : null;

  return (
    <View onLayout={handleLayout} style={[styles.preview, { height }, style]}>
      {pin && (
        <>
          <DongSurroundings {...frame} />
          <View style={[styles.pin, { left: pin.x, top: pin.y }]}>{children}</View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { overflow: 'hidden', backgroundColor: colors.background },
  pin: {
    position: 'absolute',
    width: PIN_BOX_SIZE,
    height: PIN_BOX_SIZE,
    margin: -PIN_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
