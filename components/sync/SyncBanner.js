import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useIsOffline } from '../../hooks/useSyncState.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';

export function SyncBanner({ style }) {
  const { t } = useTranslation('sync');
  const styles = useStyles();

  if (!useIsOffline()) {
    return null;
  }
  return (
    <View role="status" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" size={18} color="onInverse" />
      <Text variant="caption" color="onInverse" style={styles.message}>
        {t('offline')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1 },
}));
