import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';

// The guide's logos are trademarks, so these are the app's own icons.
const DISTINCTION_ICONS = {
  star3: { icon: 'flower', iconCount: 3 },
  star2: { icon: 'flower', iconCount: 2 },
  star1: { icon: 'flower', iconCount: 1 },
  bib: { icon: 'happy', iconCount: 1 },
  selected: { icon: 'ribbon', iconCount: 1 },
};

/** The guide's verdict. `color` names a theme colour or is a colour value. */
export function DistinctionBadge({
  distinction,
  size = 16,
  color = 'michelin',
  showsLabel = true,
}) {
  const { t } = useTranslation();
  const { icon, iconCount } = DISTINCTION_ICONS[distinction];
  const label = t(`distinctions.${distinction}`);

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {range(iconCount).map((index) => (
        <Icon key={index} name={icon} size={size} color={color} />
      ))}
      {showsLabel && (
        <Text variant="smallStrong" color={color} style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  label: { flexShrink: 1, marginLeft: SPACING.xs },
});
