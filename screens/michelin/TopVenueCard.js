import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AreaOutline } from '../../components/areas/AreaOutline.js';
import { Icon } from '../../components/base/Icon.js';
import { Text } from '../../components/base/Text.js';
import { Touchable } from '../../components/base/Touchable.js';
import { Verdicts } from '../../components/places/Verdicts.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { DARK_THEME, GRADE_COLORS, RADII, SPACING } from '../../constants/theme.js';
import { useFormatPlace } from '../../hooks/useFormatPlace.js';

// The card is dark in both themes.
const GRADIENT_COLORS = [DARK_THEME.colors.tint, DARK_THEME.colors.surface];
const TROPHY_COLOR = GRADE_COLORS.S.fill;

export function TopVenueCard({ venue: { place, stars, michelinId } }) {
  const { t } = useTranslation('michelin');
  const navigation = useNavigation();
  const { formatPlaceSummary } = useFormatPlace();

  return (
    <LinearGradient colors={GRADIENT_COLORS} style={styles.card}>
      {place.dongCode && (
        <View style={styles.outline}>
          <AreaOutline areaCode={place.dongCode} size={84} color="onPrimarySurface" />
        </View>
      )}
      <Touchable
        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
        style={styles.button}
      >
        <View style={styles.label}>
          <Icon name="trophy" size={15} color={TROPHY_COLOR} />
          <Text variant="captionStrong" color={TROPHY_COLOR}>
            {t('ours.numberOne')}
          </Text>
        </View>
        <Text variant="title" color="onPrimary" numberOfLines={2}>
          {place.name}
        </Text>
        <Text variant="caption" color="onPrimaryMuted" style={styles.summary}>
          {formatPlaceSummary(place)}
        </Text>
        <Verdicts stars={stars} michelinId={michelinId} isOnDark />
      </Touchable>
      <RecordSyncStatus collection="places" id={place.id} style={styles.syncStatus} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10, borderRadius: RADII.card },
  outline: { position: 'absolute', top: SPACING.md, right: SPACING.lg },
  button: { padding: SPACING.lg },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 6 },
  summary: { marginBottom: SPACING.lg },
  syncStatus: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
