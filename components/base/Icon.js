import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from '../../contexts/ThemeContext.js';

/** A decorative Ionicons glyph. `color` is the name of a theme colour or a colour value. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
});
