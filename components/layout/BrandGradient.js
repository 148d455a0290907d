import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../contexts/ThemeContext.js';

const START = { x: 0.2, y: 0 };
const END = { x: 0.8, y: 1 };

export function BrandGradient(props) {
  return <LinearGradient colors={useTheme().headerGradient} start={START} end={END} {...props} />;
}
