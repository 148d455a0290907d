import { memo } from 'react';
import { View } from 'react-native';
import { fitLayerViewport, TerritoryMap } from '../../components/areas/TerritoryMap.js';
import { RADII } from '../../constants/theme.js';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext.js';
import { getArea } from '../../domain/areas/areaCatalog.js';

const DOT_SIZE = 12;

/** A square map of Korea that shades the region of `dongCode` and marks the dong with a dot. */
export const CountryLocator = memo(function CountryLocator({ dongCode, size }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const dong = getArea(dongCode);
  const frame = { width: size, height: size };
  const { x, y } = fitLayerViewport('korea', frame).toPixels(dong);
  // TerritoryMap shades by visit count, so this selects its darkest shade.
  const shadedRegions = new Map([[dong.regionCode, { visitCount: Infinity }]]);

  return (
    <View style={frame}>
      <TerritoryMap
        layer="korea"
        claims={shadedRegions}
        palette={{ unclaimed: colors.borderStrong }}
        {...frame}
      />
      <View style={[styles.dot, { left: x, top: y }]} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
