import { TimeoutError } from 'es-toolkit/error';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/base/Button.js';
import { Notice } from '../../components/base/Notice.js';
import { Text } from '../../components/base/Text.js';
import { BrandGradient } from '../../components/layout/BrandGradient.js';
import { SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useSession } from '../../contexts/SessionContext.js';
import { SeoulIllustration } from './SeoulIllustration.js';

function classifyFailure(error) {
  if (error instanceof TimeoutError) {
    return 'timeout';
  }
  return error.code === 'auth/network-request-failed' ? 'unreachable' : 'refused';
}

function useSignIn() {
  const session = useSession();
  const { crashReporter } = useAdapters();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [failure, setFailure] = useState(null);

  async function signIn() {
    setIsSigningIn(true);
    setFailure(null);
    try {
      await session.signIn();
    } catch (error) {
      const reason = classifyFailure(error);
      setFailure(reason);
      if (reason === 'refused') {
        crashReporter.reportError(error);
      }
    }
    setIsSigningIn(false);
  }

  return { signIn, isSigningIn, failure };
}

export function SignInScreen() {
  const { t } = useTranslation('signIn');
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { signIn, isSigningIn, failure } = useSignIn();

  return (
    <BrandGradient style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingTop: top, paddingBottom: bottom + SPACING.sm },
        ]}
      >
        <View style={styles.illustration}>
          <SeoulIllustration width={width - 2 * SPACING.page} height={height * 0.36} />
        </View>
        <View style={styles.introduction}>
          <Text role="heading" variant="hero" color="onPrimary">
            {t('common:appName')}
          </Text>
          <Text variant="heading" color="onPrimary" style={styles.tagline}>
            {t('tagline')}
          </Text>
          <Text color="onPrimaryMuted">{t('description')}</Text>
        </View>
        {failure && <Notice isError message={t(`errors.${failure}`)} />}
        <Button
          variant="onPrimary"
          icon="logo-google"
          label={failure ? t('common:actions.retry') : t('button')}
          isLoading={isSigningIn}
          onPress={signIn}
        />
        <Text variant="caption" color="onPrimaryMuted" isCentered>
          {t('privacy')}
        </Text>
      </ScrollView>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.xl },
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: 36 },
  tagline: { lineHeight: 30 },
});
