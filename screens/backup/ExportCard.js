import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { Card } from '../../components/base/Card.js';
import { Icon } from '../../components/base/Icon.js';
import { Text } from '../../components/base/Text.js';
import { COLLECTION_TILES } from '../../constants/collectionTiles.js';
import { COLLECTIONS } from '../../constants/records.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useRecords } from '../../hooks/useRecords.js';
import { groupDigits } from '../../utils/currency.js';
import { useExportFile } from './useExportFile.js';

function CollectionCount({ collection }) {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const recordCount = useRecords(collection).length;
  const { icon, color } = COLLECTION_TILES[collection];

  return (
    <View accessible style={styles.tile}>
      <View style={styles.count}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="section" isTabular>
          {groupDigits(recordCount)}
        </Text>
      </View>
      <Text variant="small" color="muted">
        {t(`collections.${collection}`)}
      </Text>
    </View>
  );
}

export function ExportCard() {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const [exportBackup, isExporting] = useExportFile('backup');

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {t('export.title')}
        </Text>
        <Text variant="caption" color="muted">
          {t('export.message')}
        </Text>
      </View>
      <View style={styles.tiles}>
        {COLLECTIONS.map((collection) => (
          <CollectionCount key={collection} collection={collection} />
        ))}
      </View>
      <Button
        icon="share-outline"
        label={t('export.action')}
        isLoading={isExporting}
        onPress={exportBackup}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.lg },
  texts: { gap: SPACING.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 100,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
