import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { IconTile } from '../../components/base/IconTile.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { Verdicts } from '../../components/places/Verdicts.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { getLocalizedName } from '../../domain/areas/areaLabels.js';

const DIRECTION_TILES = {
  higher: { icon: 'trending-up', color: 'success' },
  lower: { icon: 'trending-down', color: 'accentText' },
};

/** One result of listDisagreements. */
export function DisagreementCard({ entry, stars, starDifference }) {
  const { t } = useTranslation('michelin');
  const language = useLanguage();
  const navigation = useNavigation();
  const direction = starDifference > 0 ? 'higher' : 'lower';

  return (
    <Card
      onPress={() => navigation.navigate('MichelinEntry', { michelinId: entry.id })}
      style={styles.card}
    >
      <ListRow
        leading={<IconTile {...DIRECTION_TILES[direction]} size={40} />}
        title={getLocalizedName(entry, language)}
        subtitle={t(`comparison.disagreements.${direction}`)}
        hasChevron
      />
      <Verdicts stars={stars} michelinId={entry.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm },
});
