import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/base/Text.js';
import { CoupleAvatars } from '../../components/couple/Avatar.js';
import { Header } from '../../components/layout/Header.js';
import { MAX_DISPLAY_FONT_SCALE, SPACING } from '../../constants/theme.js';
import { useDayCount } from '../../hooks/useDayCount.js';
import { CoupleCaption } from './CoupleCaption.js';

/** Below this window height the avatars sit beside the day count, which leaves room for the list. */
const MIN_STACKED_HEIGHT = 700;

export function TogetherHeader() {
  const { t } = useTranslation('together');
  const navigation = useNavigation();
  const { dayCount, shortLabel } = useDayCount();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_HEIGHT;
  const settingsAction = {
    icon: 'settings-outline',
    label: t('openSettings'),
    onPress: () => navigation.navigate('Settings'),
  };

  return (
    <Header title={t('common:tabs.Together')} actions={[settingsAction]}>
      <View style={styles.hero}>
        <View style={isStacked ? styles.stacked : styles.inline}>
          <CoupleAvatars size={isStacked ? 52 : 40} ringColor="onPrimary" />
          <Text
            variant={isStacked ? 'hero' : 'display'}
            color="onPrimary"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
            {dayCount > 0 ? t('dayCount', { dayCount }) : shortLabel}
          </Text>
        </View>
        <CoupleCaption isCentered={isStacked} />
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: -SPACING.sm },
  stacked: { alignItems: 'center', gap: SPACING.xs },
  inline: { flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'space-between' },
});
