import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { Touchable } from '../../components/base/Touchable.js';
import { DistinctionBadge } from '../../components/places/DistinctionBadge.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { formatAreaLabel, getLocalizedName } from '../../domain/areas/areaLabels.js';
import { getLocalizedCuisine, getSecondaryName } from '../../domain/michelin/entryLabels.js';
import { getEntryDongCode } from '../../domain/michelin/michelinEntries.js';
import { formatDistance } from '../../utils/distanceFormat.js';
import { computeDistanceMeters } from '../../utils/geometry.js';
import { EntryStatus } from './EntryStatus.js';

/** `venue` is the couple's venue for `entry`, if any; `origin`, if any, adds the distance from it. */
export const EntryCard = memo(function EntryCard({ entry, venue, origin }) {
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useNavigation();
  const areaLabel = formatAreaLabel(getEntryDongCode(entry), language);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('MichelinEntry', { michelinId: entry.id })}
        style={styles.button}
      >
        <View style={styles.topRow}>
          <DistinctionBadge distinction={entry.distinction} size={15} />
          {origin && (
            <Text variant="smallStrong" color="muted" isTabular>
              {formatDistance(computeDistanceMeters(origin, entry))}
            </Text>
          )}
        </View>
        <View style={styles.names}>
          <Text variant="itemTitle">{getLocalizedName(entry, language)}</Text>
          <Text variant="caption" color="muted">
            {getSecondaryName(entry, language)}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {getLocalizedCuisine(entry, language)} · {areaLabel}
        </Text>
      </Touchable>
      <View style={styles.status}>
        <EntryStatus entry={entry} venue={venue} />
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginBottom: 10, padding: 0 },
  button: { gap: 2, paddingTop: SPACING.md, paddingBottom: 10, paddingHorizontal: SPACING.lg },
  topRow: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 2 },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  status: { marginHorizontal: SPACING.lg, borderTopWidth: 1, borderTopColor: colors.border },
}));
