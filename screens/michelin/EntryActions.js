import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { DirectionsSheet } from '../../components/places/DirectionsSheet.js';
import { SPACING } from '../../constants/theme.js';
import { isEntryVisited } from '../../domain/michelin/entryVenues.js';
import { useAddEntryWish } from '../../hooks/useMichelin.js';

/** `venue` is the couple's venue for `entry`, if any. */
export function EntryActions({ entry, venue }) {
  const { t } = useTranslation('michelin');
  const [isDirectionsOpen, setIsDirectionsOpen] = useState(false);
  const addEntryWish = useAddEntryWish();
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button };

  return (
    <View style={styles.row}>
      {!isEntryVisited(venue) && (
        <Button
          {...buttonProps}
          icon={venue ? 'bookmark' : 'bookmark-outline'}
          label={t(venue ? 'wish.listed' : 'wish.add')}
          disabled={Boolean(venue)}
          onPress={() => addEntryWish(entry)}
        />
      )}
      <Button
        {...buttonProps}
        icon="navigate-outline"
        label={t('common:directions.title')}
        onPress={() => setIsDirectionsOpen(true)}
      />
      {isDirectionsOpen && (
        <DirectionsSheet
          // Naver Map and Kakao Map list restaurants under their Korean names.
          destination={{ name: entry.nameKo, lat: entry.lat, lng: entry.lng }}
          onClose={() => setIsDirectionsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
