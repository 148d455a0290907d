import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext.js';
import { getMainlandBounds } from '../../domain/areas/areaCatalog.js';
import { fitViewport, getAreaPath } from '../../domain/areas/areaPaths.js';

/** The silhouette of a dong, district or region. `color` names a theme colour or is a value. */
export const AreaOutline = memo(function AreaOutline({ areaCode, size, color = 'claimed' }) {
  const { colors } = useTheme();
  const { viewBox } = fitViewport(getMainlandBounds(areaCode), { width: size, height: size });
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox}>
      <Path d={getAreaPath(areaCode)} fill={colors[color] ?? color} fillRule="evenodd" />
    </Svg>
  );
});

/** An AreaOutline on a rounded square: the icon of an area in a list. */
export function AreaTile({ areaCode, size = 44, color }) {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.27,
    backgroundColor: colors.background,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <AreaOutline areaCode={areaCode} size={Math.round(size * 0.72)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
