import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/base/Icon.js';
import { Text } from '../../components/base/Text.js';
import { CoupleAvatars } from '../../components/couple/Avatar.js';
import { FocusedStatusBar } from '../../components/layout/FocusedStatusBar.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useDayCount } from '../../hooks/useDayCount.js';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow.js';
import { CounterCard } from './CounterCard.js';
import { FloatingPill } from './FloatingPill.js';

/** The height below the status bar that the header covers at the default font size. */
export const MAP_HEADER_HEIGHT = 160;

const MIN_PROMPT_WINDOW_WIDTH = 375;

/** Android's map is light in both themes, so the status bar needs the theme's own background. */
function StatusBarScrim({ height }) {
  const { colors, isDark } = useTheme();
  return (
    <>
      <FocusedStatusBar style={isDark ? 'light' : 'dark'} />
      <LinearGradient
        colors={[colors.background, `${colors.background}00`]}
        style={[styles.scrim, { height }]}
      />
    </>
  );
}

export function MapHeader({ layer, onLayerChange }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { shortLabel } = useDayCount();
  const hasRoomForPrompt = !useIsNarrowWindow(MIN_PROMPT_WINDOW_WIDTH);

  return (
    <View style={[styles.header, { paddingTop: top + SPACING.sm }]}>
      <StatusBarScrim height={2 * top} />
      <View style={styles.row}>
        <FloatingPill
          aria-label={`${t('search.title')}: ${t('search.prompt')}`}
          onPress={() => navigation.navigate('MapSearch')}
          style={styles.flexible}
        >
          <Icon name="search" color="muted" />
          <Text color="muted" numberOfLines={1} style={styles.flexible}>
            {t(hasRoomForPrompt ? 'search.prompt' : 'common:actions.search')}
          </Text>
        </FloatingPill>
        <FloatingPill onPress={() => navigation.navigate('Together')} style={styles.dayChip}>
          <CoupleAvatars size={30} />
          <Text variant="bodyStrong" isTabular>
            {shortLabel}
          </Text>
        </FloatingPill>
      </View>
      <CounterCard layer={layer} onLayerChange={onLayerChange} />
      <SyncBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: SPACING.page, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  row: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  flexible: { flex: 1 },
  dayChip: { gap: 6, paddingLeft: SPACING.sm },
});
