import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext.js';
import { Icon } from './Icon.js';

/** An icon on a rounded square. Each colour is the name of a theme colour or a six-digit hex value. */
export function IconTile({ icon, color = 'link', colorOnDark = color, size = 44, isFilled }) {
  const { colors, isDark } = useTheme();
  const themedColor = isDark && !isFilled ? colorOnDark : color;
  const hexColor = colors[themedColor] ?? themedColor;
  const tintAlpha = isDark ? '33' : '21';
  const backgroundColor = isFilled ? hexColor : hexColor + tintAlpha;

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={isFilled ? 'onPrimary' : hexColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
