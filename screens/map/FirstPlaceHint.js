import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/base/Icon.js';
import { Text } from '../../components/base/Text.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useIsDownloading } from '../../hooks/useSyncState.js';

/**
 * Until there is a place, says that records are downloading or explains the long press. Touches pass
 * through it to the map.
 */
export function FirstPlaceHint() {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const hasPlaces = useRecords('places').length > 0;
  const isDownloading = useIsDownloading();

  if (hasPlaces) {
    return null;
  }
  return (
    <View style={styles.hint}>
      <Icon name={isDownloading ? 'cloud-download' : 'finger-print'} size={26} color="onPrimary" />
      <Text variant="captionStrong" color="onPrimary" style={styles.message}>
        {t(isDownloading ? 'sync:summary.downloading.title' : 'firstPlaceHint')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  hint: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
