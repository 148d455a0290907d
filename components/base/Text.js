import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';

/** `variant` names a TYPOGRAPHY entry; `color` names a theme colour or is a colour value. */
export function Text({ variant = 'body', color = 'text', isCentered, isTabular, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] ?? color },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
