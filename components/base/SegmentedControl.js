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

/** Two options share the width equally; more take the width that their labels need. */
function getSegmentStyle(label, optionCount) {
  if (optionCount === 2) {
    return styles.equalSegment;
  }
  // Shrinking a one-word label would break it inside the word.
  return label.includes(' ') ? styles.wrappingSegment : styles.fittedSegment;
}

/** `options` is a list of `{ value, label }`; `variant` is `surface` or `header`. */
export function SegmentedControl({ label, options, value, onChange, variant = 'surface', style }) {
  const { colors } = useTheme();
  const { track, thumb, selected, idle } = VARIANT_COLORS[variant];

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
            style={[styles.segment, getSegmentStyle(option.label, options.length)]}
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
  fittedSegment: { flexGrow: 1 },
  wrappingSegment: { flexGrow: 1, flexShrink: 1 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field,
  },
});
