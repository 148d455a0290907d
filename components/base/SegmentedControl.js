import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { TabList } from './TabList.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANT_COLORS = {
  surface: { track: 'background', thumb: 'primary', selected: 'onPrimary', idle: 'muted' },
  header: {
    track: 'onPrimaryTrack',
    thumb: 'onPrimary',
    selected: 'primaryDeep',
    idle: 'onPrimary',
  },
};

/** `options` is a list of `{ value, label }`; `variant` is `surface` or `header`. */
export function SegmentedControl({ label, options, value, onChange, variant = 'surface', style }) {
  const { colors } = useTheme();
  const { track, thumb, selected, idle } = VARIANT_COLORS[variant];
  // Two options share the width equally; more take the width that their labels need.
  const segmentStyle = options.length === 2 ? styles.equalSegment : styles.fittedSegment;

  return (
    <TabList aria-label={label} style={[styles.track, { backgroundColor: colors[track] }, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            isRepeatable
            onPress={() => onChange(option.value)}
            style={[styles.segment, segmentStyle]}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors[thumb] }]}>
              <Text variant="captionStrong" color={isSelected ? selected : idle} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderRadius: RADII.button },
  segment: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs },
  equalSegment: { flex: 1 },
  fittedSegment: { flexGrow: 1, flexShrink: 1 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field,
  },
});
