import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/base/Icon.js';
import { IconButton } from '../../components/base/IconButton.js';
import { Text } from '../../components/base/Text.js';
import { LIGHT_THEME, SPACING } from '../../constants/theme.js';
import { usePreference } from '../../contexts/PreferencesContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { FirstPlaceHint } from './FirstPlaceHint.js';
import { FloatingPill } from './FloatingPill.js';

function MichelinToggle() {
  const { t } = useTranslation('map');
  const [isOn, setIsOn] = usePreference('showsMichelinPins');
  return (
    <IconButton
      variant="floating"
      role="switch"
      aria-checked={isOn}
      isRepeatable
      icon={isOn ? 'flower' : 'flower-outline'}
      color={isOn ? 'onPrimary' : 'michelin'}
      label={t('michelinPins')}
      onPress={() => setIsOn(!isOn)}
      style={isOn && styles.activeToggle}
    />
  );
}

/** The buttons along the bottom of the map, shown while nothing is selected. */
export function MapControls({ hasNotice, isLocating, onLocate }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <View style={styles.controls}>
      <View style={[styles.column, styles.leadingColumn]}>
        {!hasNotice && <FirstPlaceHint />}
        <FloatingPill onPress={() => navigation.navigate('Roulette')}>
          <Icon name="dice" color="accent" />
          <Text variant="bodyStrong">{t('whereNext')}</Text>
        </FloatingPill>
      </View>
      <View style={styles.column}>
        <MichelinToggle />
        <FloatingPill aria-label={t('myLocation')} aria-busy={isLocating} onPress={onLocate}>
          {isLocating ? (
            <ActivityIndicator aria-hidden color={colors.link} />
          ) : (
            <Icon name="locate" />
          )}
        </FloatingPill>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  column: { gap: 10, pointerEvents: 'box-none' },
  leadingColumn: { flex: 1, alignItems: 'flex-start' },
  // Matches the pins, which keep their light colour in both themes.
  activeToggle: { backgroundColor: LIGHT_THEME.colors.michelin },
});
