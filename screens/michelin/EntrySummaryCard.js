import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/base/Badge.js';
import { IconButton } from '../../components/base/IconButton.js';
import { IconTile } from '../../components/base/IconTile.js';
import { Text } from '../../components/base/Text.js';
import { PlaceMapCard } from '../../components/places/PlaceMapCard.js';
import { MichelinPin } from '../../components/places/PlacePin.js';
import { Verdicts } from '../../components/places/Verdicts.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { formatAreaLabel } from '../../domain/areas/areaLabels.js';
import { getLocalizedCuisine } from '../../domain/michelin/entryLabels.js';
import { getEntryDongCode } from '../../domain/michelin/michelinEntries.js';
import { useClaims } from '../../hooks/useRecords.js';
import { useShowOnMap } from '../../hooks/useShowOnMap.js';
import { EntryActions } from './EntryActions.js';

const MAP_HEIGHT = 150;

/** Where `entry` is, whether a visit would claim its dong, and both verdicts. `venue` is optional. */
export function EntrySummaryCard({ entry, venue }) {
  const { t } = useTranslation('michelin');
  const language = useLanguage();
  const showOnMap = useShowOnMap();
  const dongCode = getEntryDongCode(entry);
  const isClaimed = useClaims().has(dongCode);

  return (
    <PlaceMapCard
      place={{ ...entry, dongCode }}
      pin={<MichelinPin size={32} />}
      mapHeight={MAP_HEIGHT}
      mapAction={
        <IconButton
          variant="floating"
          icon="map-outline"
          color="link"
          label={t('territory:showOnMap')}
          onPress={() => showOnMap({ michelinId: entry.id })}
          style={styles.mapButton}
        />
      }
      contentStyle={styles.content}
    >
      <View style={styles.titleRow}>
        <IconTile icon="restaurant" color="michelin" />
        <View style={styles.titles}>
          <Text variant="section">
            {t(`common:distinctions.${entry.distinction}`)} · {getLocalizedCuisine(entry, language)}
          </Text>
          <Text variant="caption" color="muted">
            {formatAreaLabel(dongCode, language)}
          </Text>
          <Badge
            icon="flag"
            tone={isClaimed ? 'neutral' : 'primary'}
            label={t(isClaimed ? 'entry.claimed' : 'entry.unclaimed')}
            style={styles.claim}
          />
        </View>
      </View>
      <Verdicts stars={venue?.stars ?? null} michelinId={entry.id} />
      <EntryActions entry={entry} venue={venue} />
    </PlaceMapCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingVertical: SPACING.lg },
  mapButton: { marginTop: SPACING.xs },
  titleRow: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1 },
  claim: { marginTop: 6 },
});
