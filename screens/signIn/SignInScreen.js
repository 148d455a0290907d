import { TimeoutError } from 'es-toolkit/error';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { Notice } from '../../components/base/Notice.js';
import { Text } from '../../components/base/Text.js';
import { SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useSession } from '../../contexts/SessionContext.js';
import { BrandScreen } from './BrandScreen.js';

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
  const { signIn, isSigningIn, failure } = useSignIn();

  return (
    <BrandScreen>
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
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: 36 },
  tagline: { lineHeight: 30 },
});
