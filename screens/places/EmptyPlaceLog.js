import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitLayerViewport, TerritoryMap } from '../../components/areas/TerritoryMap.js';
import { EmptyState } from '../../components/layout/EmptyState.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { Skeleton } from '../../components/layout/Skeleton.js';
import { PlacePin } from '../../components/places/PlacePin.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useIsDownloading } from '../../hooks/useSyncState.js';

// On a short phone the small size keeps the button above the tab bar.
const SHORT_WINDOW_HEIGHT = 720;
const ILLUSTRATION_SIZES = {
  small: { width: 144, height: 116, pinScale: 0.72 },
  large: { width: 250, height: 204, pinScale: 1 },
};
const DECORATIVE_PINS = [
  { category: 'cafe', lat: 37.555, lng: 126.915, fullSize: 44, isMain: true },
  { category: 'activity', lat: 37.645, lng: 127.045, fullSize: 32 },
  { category: 'restaurant', lat: 37.505, lng: 127.07, fullSize: 34 },
];

function PinnedSeoulIllustration({ status }) {
  const { colors } = useTheme();
  // The default fill is meant for a card, and fades into the page.
  const palette = useMemo(() => ({ unclaimed: `${colors.claimed}40` }), [colors]);
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { pinScale, ...frame } = ILLUSTRATION_SIZES[isShortWindow ? 'small' : 'large'];
  const { toPixels } = fitLayerViewport('seoul', frame);

  return (
    <View>
      <TerritoryMap layer="seoul" palette={palette} {...frame} />
      {DECORATIVE_PINS.map(({ category, fullSize, isMain, ...location }) => {
        const size = fullSize * pinScale;
        const { x, y } = toPixels(location);
        return (
          <View key={category} style={[styles.pin, { left: x - size / 2, top: y - size / 2 }]}>
            <PlacePin category={category} size={size} isWish={status === 'wish' || !isMain} />
          </View>
        );
      })}
    </View>
  );
}

/** Replaces the list while the couple has no place with `status`. */
export function EmptyPlaceLog({ status }) {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const isDownloading = useIsDownloading();

  return (
    <ScrollContent>
      {isDownloading ? (
        <Skeleton />
      ) : (
        <EmptyState
          illustration={<PinnedSeoulIllustration status={status} />}
          title={t(`empty.${status}.title`)}
          message={t(`empty.${status}.message`)}
          action={{
            icon: 'add',
            label: t('empty.action'),
            onPress: () => navigation.navigate('PlaceForm', { initialValues: { status } }),
          }}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute' },
});
