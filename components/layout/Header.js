import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/theme.js';
import { IconButton } from '../base/IconButton.js';
import { Text } from '../base/Text.js';
import { BrandGradient } from './BrandGradient.js';
import { FocusedStatusBar } from './FocusedStatusBar.js';

const EXIT_ICONS = { back: 'chevron-back', close: 'close' };

/**
 * The coloured top of a screen. `exit` is `back` or `close`, `actions` is a list of
 * `{ icon, label, onPress }`, and `children` appear below the title.
 */
export function Header({ title, subtitle, exit, actions = [], children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <BrandGradient style={[styles.header, { paddingTop: top + SPACING.sm }]}>
      <FocusedStatusBar style="light" />
      <View style={styles.titleRow}>
        {exit && (
          <IconButton
            variant="header"
            icon={EXIT_ICONS[exit]}
            label={t(`actions.${exit}`)}
            onPress={navigation.goBack}
          />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant="title" color="onPrimary" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="onPrimaryMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions.map((action) => (
          <IconButton key={action.label} variant="header" {...action} />
        ))}
      </View>
      {children}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.dialog,
    borderBottomRightRadius: RADII.dialog,
  },
  titleRow: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
});
