import { ScrollView, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A pill. With `isSelected` it is a checkbox, unless `role` makes it a radio or a button that
 * opens further choices.
 */
export function Chip({
  label,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  style,
  ...props
}) {
  const styles = useStyles();
  const isToggle = role !== 'button';
  const color = isSelected ? 'onInverse' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isToggle ? isSelected : undefined}
      isRepeatable={isToggle}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that spans the screen's width. */
export function ChipRow({ style, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.inverse, backgroundColor: colors.inverse },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.page },
}));
