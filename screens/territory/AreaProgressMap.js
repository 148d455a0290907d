import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ClaimPaths } from '../../components/areas/ClaimPaths.js';
import { getAreaBounds } from '../../domain/areas/areaCatalog.js';
import { fitViewport } from '../../domain/areas/areaPaths.js';
import { useLayoutWidth } from '../../hooks/useLayoutWidth.js';

const HEIGHT = 200;

/** Draws `partCodes`, which are districts and dongs of `areaCode`, shaded by `claims`. */
export const AreaProgressMap = memo(function AreaProgressMap({ areaCode, partCodes, claims }) {
  const [width, handleLayout] = useLayoutWidth();
  const { viewBox, unitsPerPixel } = fitViewport(getAreaBounds(areaCode), {
    width,
    height: HEIGHT,
    padding: 6,
  });

  return (
    <View onLayout={handleLayout} style={styles.frame}>
      {width > 0 && (
        <Svg aria-hidden width={width} height={HEIGHT} viewBox={viewBox}>
          <ClaimPaths areaCodes={partCodes} claims={claims} strokeWidth={unitsPerPixel} />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { height: HEIGHT },
});
