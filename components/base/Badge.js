import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const TONE_COLORS = {
  primary: { background: 'tint', foreground: 'link' },
  accent: { background: 'accentTint', foreground: 'accentText' },
  neutral: { background: 'background', foreground: 'muted' },
};

/** A short status label. `tone` is `primary`, `accent` or `neutral`. */
export function Badge({ label, icon, tone = 'primary', style }) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="smallStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 8,
  },
});
