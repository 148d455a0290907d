import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/base/Icon.js';
import { TabList } from '../components/base/TabList.js';
import { Text } from '../components/base/Text.js';
import { Touchable } from '../components/base/Touchable.js';
import { RADII, SIZES, SPACING } from '../constants/theme.js';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext.js';
import { useTabBarOffset } from '../hooks/useBottomInset.js';

const TAB_ICONS = { Map: 'map', Places: 'bookmarks', Ledger: 'wallet', Together: 'heart' };
const ADD_BUTTON_RING = 5;
const ADD_BUTTON_SIZE = SIZES.addButton + 2 * ADD_BUTTON_RING;

function TabButton({ name, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'link' : 'muted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      isRepeatable
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <Text variant="smallStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

/** Fades the page out behind the bar, so that no fragment of a row shows below it. */
function PageFade({ barOffset }) {
  const styles = useStyles();
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${background}00`, background, background]}
      style={[styles.pageFade, { bottom: -barOffset }]}
    />
  );
}

export function TabBar({ state, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const tabButtons = state.routes.map(({ key, name }, index) => (
    <TabButton
      key={key}
      name={name}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(name)}
    />
  ));

  return (
    <View style={[styles.container, { bottom }]}>
      {state.routes[state.index].name !== 'Map' && <PageFade barOffset={bottom} />}
      <TabList style={styles.bar}>
        {tabButtons.slice(0, 2)}
        <View style={styles.gap} />
        {tabButtons.slice(2)}
      </TabList>
      <View style={styles.addButtonRing}>
        <Touchable
          aria-label={t('tabs.addPlace')}
          onPress={() => navigation.navigate('PlaceForm')}
          style={styles.addButton}
        >
          <Icon name="add" size={30} color="onPrimary" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  // The padding keeps the raised button inside its parent, where Android delivers touches.
  container: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page,
    paddingTop: SPACING.lg,
    pointerEvents: 'box-none',
  },
  pageFade: {
    position: 'absolute',
    top: 0,
    left: -SPACING.page,
    right: -SPACING.page,
    pointerEvents: 'none',
  },
  bar: {
    height: SIZES.tabBar,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tabBar,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  gap: { width: SIZES.addButton + ADD_BUTTON_RING },
  addButtonRing: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    padding: ADD_BUTTON_RING,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  addButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
