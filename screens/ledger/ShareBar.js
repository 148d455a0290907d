import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/base/Text.js';
import { useMemberColor } from '../../components/couple/Avatar.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useMember } from '../../hooks/useCouple.js';
import { formatKrw } from '../../utils/currency.js';

const BAR_HEIGHT = 12;

function Segment({ userId, amountKrw }) {
  const backgroundColor = useMemberColor(userId);
  return <View style={[styles.segment, { flexGrow: amountKrw, backgroundColor }]} />;
}

function Legend({ userId, amountKrw, formatLabel, textStyle }) {
  const label = formatLabel(useMember(userId).nickname);
  const amountLabel = formatKrw(amountKrw);
  return (
    <View accessible role="group" aria-label={`${label} ${amountLabel}`} style={styles.legend}>
      <Text variant="caption" color="muted" numberOfLines={2} style={textStyle}>
        {label}
      </Text>
      <Text variant="section" isTabular style={textStyle}>
        {amountLabel}
      </Text>
    </View>
  );
}

/** Compares one or two `shares` of `{ userId, amountKrw }`. `formatLabel(nickname)` names each. */
export function ShareBar({ shares, formatLabel }) {
  const { colors } = useTheme();
  const positiveShares = shares.filter(({ amountKrw }) => amountKrw > 0);

  return (
    <View style={styles.container}>
      <View style={[styles.bar, positiveShares.length === 0 && { backgroundColor: colors.border }]}>
        {positiveShares.map((share) => (
          <Segment key={share.userId} {...share} />
        ))}
      </View>
      <View style={styles.legends}>
        {shares.map((share, index) => (
          <Legend
            key={share.userId}
            {...share}
            formatLabel={formatLabel}
            textStyle={index > 0 && styles.rightAligned}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  bar: { height: BAR_HEIGHT, flexDirection: 'row', gap: 3, borderRadius: RADII.pill },
  segment: { flexBasis: 0, minWidth: BAR_HEIGHT, borderRadius: RADII.pill },
  legends: { flexDirection: 'row', gap: SPACING.md },
  legend: { flex: 1, justifyContent: 'flex-end' },
  rightAligned: { textAlign: 'right' },
});
