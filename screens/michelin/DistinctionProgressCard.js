import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Icon } from '../../components/base/Icon.js';
import { ProgressBar } from '../../components/base/ProgressBar.js';
import { Text } from '../../components/base/Text.js';
import { DistinctionBadge } from '../../components/places/DistinctionBadge.js';
import { SPACING } from '../../constants/theme.js';
import { summarizeDistinctions } from '../../domain/michelin/compareWithGuide.js';
import { countVisitedEntries } from '../../domain/michelin/entryVenues.js';
import { MICHELIN_ENTRIES } from '../../domain/michelin/michelinEntries.js';

function AverageStars({ averageStars }) {
  const { t } = useTranslation('michelin');
  const average = averageStars?.toFixed(1);
  const label = average ? t('comparison.averageLabel', { average }) : t('verdicts.unrated');

  return (
    <View accessible role="img" aria-label={label} style={styles.average}>
      <Icon name="star" size={16} color={average ? 'star' : 'border'} />
      <Text variant="section" color={average ? 'text' : 'muted'} isTabular>
        {average ?? '–'}
      </Text>
    </View>
  );
}

function DistinctionRow({ distinction, visitedCount, totalCount, averageStars }) {
  const { t } = useTranslation('michelin');
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <View style={styles.labels}>
          <DistinctionBadge distinction={distinction} size={15} />
          <Text variant="caption" color="muted" isTabular>
            {visitedCount} / {totalCount}
          </Text>
        </View>
        <ProgressBar
          label={t('guide.progress', { visitedCount, totalCount })}
          ratio={visitedCount / totalCount}
          color="michelin"
        />
      </View>
      <AverageStars averageStars={averageStars} />
    </View>
  );
}

/** The couple's progress through each distinction, beside the stars that they gave it on average. */
export function DistinctionProgressCard({ entryVenues }) {
  const { t } = useTranslation('michelin');
  const visitedCount = countVisitedEntries(entryVenues);

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="heading" isTabular>
          {t('guide.progress', { visitedCount, totalCount: MICHELIN_ENTRIES.length })}
        </Text>
        <Text variant="caption" color="muted">
          {t('comparison.legend')}
        </Text>
      </View>
      {summarizeDistinctions(entryVenues).map((summary) => (
        <DistinctionRow key={summary.distinction} {...summary} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  average: { minWidth: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
