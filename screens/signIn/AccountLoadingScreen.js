import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from '../../components/base/Text.js';
import { BrandGradient } from '../../components/layout/BrandGradient.js';
import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useIsOffline } from '../../hooks/useSyncState.js';
import { SeoulIllustration } from './SeoulIllustration.js';

/** Shown after a first sign-in on this phone, until the server says whether the user has a couple. */
export function AccountLoadingScreen() {
  const { t } = useTranslation('signIn');
  const { colors } = useTheme();
  const isOffline = useIsOffline();

  return (
    <BrandGradient style={styles.screen}>
      <StatusBar style="light" />
      <SeoulIllustration width={240} height={200} />
      <ActivityIndicator aria-label={t('common:loading')} color={colors.onPrimary} />
      <Text color="onPrimary" isCentered>
        {t(isOffline ? 'waitingForConnection' : 'opening')}
      </Text>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
});
