import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClaimBar, ClaimCount } from '../../components/areas/ClaimProgress.js';
import { Icon } from '../../components/base/Icon.js';
import { SegmentedControl } from '../../components/base/SegmentedControl.js';
import { SIZES, SPACING } from '../../constants/theme.js';
import { computeProgress, LAYERS, listLayerAreaCodes } from '../../domain/claims.js';
import { useClaims } from '../../hooks/useRecords.js';
import { FloatingCard } from './FloatingCard.js';

const TOP_PADDING = 10;

/** The progress of `layer`, which opens Territory, and the switch between the layers. */
export function CounterCard({ layer, onLayerChange }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const progress = computeProgress(useClaims(), listLayerAreaCodes(layer));

  return (
    <View>
      <FloatingCard
        accessibilityHint={t('counterHint')}
        onPress={() => navigation.navigate('Territory')}
        style={styles.card}
      >
        <View style={styles.count}>
          <ClaimCount progress={progress} color="link" adjustsFontSizeToFit style={styles.number} />
          <Icon name="chevron-forward" size={16} color="muted" style={styles.chevron} />
        </View>
        <ClaimBar label={t(`territory:layers.${layer}`)} progress={progress} />
      </FloatingCard>
      {/* The switch is a sibling of the card, because a control cannot be nested in a button. */}
      <SegmentedControl
        label={t('layers.label')}
        options={LAYERS.map((value) => ({ value, label: t(`layers.${value}`) }))}
        value={layer}
        onChange={onLayerChange}
        style={styles.layerSwitch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: TOP_PADDING, paddingBottom: SPACING.md },
  count: {
    width: '52%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  number: { flexShrink: 1, fontSize: 28, lineHeight: 34 },
  chevron: { marginTop: 9 },
  layerSwitch: { position: 'absolute', top: TOP_PADDING, right: SPACING.md, width: '44%' },
});
