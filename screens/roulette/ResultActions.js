import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { SPACING } from '../../constants/theme.js';
import { findWishArea } from '../../domain/wishArea.js';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow.js';
import { useRecords } from '../../hooks/useRecords.js';

/** Spins again, or saves the drawn dong. A dong that is already a wish opens that wish instead. */
export function ResultActions({ dongCode, onSpin, onSave }) {
  const { t } = useTranslation('roulette');
  const navigation = useNavigation();
  const hasIcons = !useIsNarrowWindow();
  const wishArea = findWishArea(dongCode, useRecords('places'));
  const openWish = () => navigation.navigate('PlaceDetail', { placeId: wishArea.id });

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={hasIcons && 'refresh'}
        label={t('spinAgain')}
        onPress={onSpin}
        style={styles.action}
      />
      <Button
        icon={hasIcons && (wishArea ? 'bookmark' : 'bookmark-outline')}
        label={t(wishArea ? 'save.open' : 'save.action')}
        onPress={wishArea ? openWish : onSave}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
