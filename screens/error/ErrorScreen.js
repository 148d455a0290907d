import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { Text } from '../../components/base/Text.js';
import { SPACING } from '../../constants/theme.js';
import { BrandScreen } from '../signIn/BrandScreen.js';

export function ErrorScreen({ onRetry }) {
  const { t } = useTranslation('settings');
  return (
    <BrandScreen>
      <Text role="heading" variant="title" color="onPrimary" isCentered>
        {t('crash.title')}
      </Text>
      <Text color="onPrimaryMuted" isCentered style={styles.message}>
        {t('crash.message')}
      </Text>
      <Button
        variant="onPrimary"
        icon="refresh"
        label={t('common:actions.retry')}
        onPress={onRetry}
      />
      <Text variant="caption" color="onPrimaryMuted" isCentered>
        {t('crash.hint')}
      </Text>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.xxl },
});
