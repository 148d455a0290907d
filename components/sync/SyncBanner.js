import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme.js';
import { useAccountState } from '../../contexts/SessionContext.js';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext.js';
import { useIsOffline } from '../../hooks/useSyncState.js';
import { selectFailedCount, selectPendingCount } from '../../services/account/selectors.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

function OfflineBanner({ style }) {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  return (
    <View role="status" style={[styles.banner, styles.offline, style]}>
      <Icon name="cloud-offline-outline" size={18} color="onInverse" />
      <Text variant="caption" color="onInverse" style={styles.message}>
        {t('offline')}
      </Text>
    </View>
  );
}

function FailureBanner({ failedCount, style }) {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('SyncStatus')}
      style={[styles.banner, styles.failure, style]}
    >
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="captionStrong" color="danger" style={styles.message}>
        {t('summary.failed.title', { count: failedCount })}
      </Text>
      <Icon name="chevron-forward" size={16} color="danger" />
    </Touchable>
  );
}

function SlowUploadBanner({ style }) {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { colors } = useTheme();
  const pendingCount = useAccountState(selectPendingCount);
  return (
    <View role="status" style={[styles.banner, styles.slowUpload, style]}>
      <ActivityIndicator aria-hidden color={colors.link} />
      <Text variant="caption" color="link" isTabular style={styles.message}>
        {t('uploading', { count: pendingCount })}
      </Text>
    </View>
  );
}

/** Says that the phone is offline, that a change was refused, or that uploads are slow. */
export function SyncBanner({ style }) {
  const isOffline = useIsOffline();
  const failedCount = useAccountState(selectFailedCount);
  const isUploadSlow = useAccountState((state) => state.isUploadSlow);
  const isOnStatusScreen = useRoute().name === 'SyncStatus';

  if (isOffline) {
    return <OfflineBanner style={style} />;
  }
  if (isOnStatusScreen) {
    return null;
  }
  if (failedCount > 0) {
    return <FailureBanner failedCount={failedCount} style={style} />;
  }
  return isUploadSlow ? <SlowUploadBanner style={style} /> : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
  offline: { backgroundColor: colors.inverse },
  failure: { backgroundColor: colors.dangerTint },
  slowUpload: { backgroundColor: colors.tint },
  message: { flex: 1 },
}));
