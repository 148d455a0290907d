import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DongPreview } from '../../components/areas/DongPreview.js';
import { Badge } from '../../components/base/Badge.js';
import { Card } from '../../components/base/Card.js';
import { IconButton } from '../../components/base/IconButton.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { MichelinPin } from '../../components/places/PlacePin.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { formatAreaLabel } from '../../domain/areas/areaLabels.js';
import { getEntryDongCode } from '../../domain/michelin/michelinEntries.js';
import { useClaims } from '../../hooks/useRecords.js';
import { useShowOnMap } from '../../hooks/useShowOnMap.js';

/** Where `entry` is, and whether a visit would claim its dong. */
export function EntryMapCard({ entry }) {
  const { t } = useTranslation('michelin');
  const language = useLanguage();
  const showOnMap = useShowOnMap();
  const dongCode = getEntryDongCode(entry);
  const isClaimed = useClaims().has(dongCode);

  return (
    <Card style={styles.card}>
      <DongPreview
        location={{ dongCode, lat: entry.lat, lng: entry.lng }}
        height={180}
        style={styles.preview}
      >
        <MichelinPin size={32} />
      </DongPreview>
      <ListRow
        title={formatAreaLabel(dongCode, language)}
        trailing={
          <IconButton
            variant="tinted"
            icon="map-outline"
            label={t('entry.showOnMap')}
            onPress={() => showOnMap({ michelinId: entry.id })}
          />
        }
        style={styles.area}
      >
        <Badge
          icon="flag"
          tone={isClaimed ? 'neutral' : 'primary'}
          label={t(isClaimed ? 'entry.claimed' : 'entry.unclaimed')}
          style={styles.claim}
        />
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  preview: { borderRadius: RADII.field },
  area: { marginTop: SPACING.xs, paddingHorizontal: SPACING.sm },
  claim: { marginTop: 6 },
});
