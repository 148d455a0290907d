import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClaimBar, ClaimCount } from '../../components/areas/ClaimProgress.js';
import { TerritoryMap } from '../../components/areas/TerritoryMap.js';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { SPACING } from '../../constants/theme.js';
import { computeProgress, listLayerAreaCodes } from '../../domain/claims.js';
import { useLayoutWidth } from '../../hooks/useLayoutWidth.js';

const MAP_ASPECT_RATIO = 1.05;

/** The map, count and percentage of the `seoul` or `korea` layer. */
export function LayerCard({ layer, claims }) {
  const { t } = useTranslation('territory');
  const [width, handleLayout] = useLayoutWidth();
  const progress = computeProgress(claims, listLayerAreaCodes(layer));
  const label = t(`layers.${layer}`);

  return (
    <Card style={styles.card}>
      <View onLayout={handleLayout} style={styles.map}>
        {width > 0 && (
          <TerritoryMap
            layer={layer}
            claims={claims}
            width={width}
            height={width / MAP_ASPECT_RATIO}
          />
        )}
      </View>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <ClaimCount progress={progress} />
      <ClaimBar label={label} progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: SPACING.md },
  // Without a width, Yoga counts the margin in the aspect ratio.
  map: { width: '100%', aspectRatio: MAP_ASPECT_RATIO, marginBottom: SPACING.xs },
});
