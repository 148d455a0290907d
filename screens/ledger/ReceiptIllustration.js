import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { CoupleAvatars } from '../../components/couple/Avatar.js';
import { useTheme } from '../../contexts/ThemeContext.js';

const SIZE = 152;
const RECEIPT_PATH = `M36 28a10 10 0 0 1 10-10h60a10 10 0 0 1 10 10v100${'l-8-6l-8 6'.repeat(5)}z`;

export function ReceiptIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={SIZE / 2} fill={colors.tint} />
        <G transform="rotate(-7 76 76)">
          <Path d={RECEIPT_PATH} fill={colors.surface} />
          <Rect x={48} y={34} width={34} height={7} rx={3.5} fill={colors.borderStrong} />
          <Rect x={48} y={51} width={56} height={5} rx={2.5} fill={colors.border} />
          <Rect x={48} y={63} width={44} height={5} rx={2.5} fill={colors.border} />
          <Rect x={48} y={82} width={27} height={9} rx={4.5} fill={colors.firstPartner} />
          <Rect x={77} y={82} width={27} height={9} rx={4.5} fill={colors.secondPartner} />
        </G>
      </Svg>
      <View style={styles.avatars}>
        <CoupleAvatars size={42} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  avatars: { position: 'absolute', right: 0, bottom: 0 },
});
