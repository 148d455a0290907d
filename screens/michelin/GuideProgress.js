import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/base/Icon.js';
import { ProgressBar } from '../../components/base/ProgressBar.js';
import { Text } from '../../components/base/Text.js';
import { Touchable } from '../../components/base/Touchable.js';
import { SIZES, SPACING } from '../../constants/theme.js';
import { countVisitedEntries } from '../../domain/michelin/entryVenues.js';
import { MICHELIN_ENTRIES } from '../../domain/michelin/michelinEntries.js';

/** How much of the guide the couple has visited, with a link to the full comparison. */
export function GuideProgress({ entryVenues }) {
  const { t } = useTranslation('michelin');
  const navigation = useNavigation();
  const visitedCount = countVisitedEntries(entryVenues);
  const totalCount = MICHELIN_ENTRIES.length;
  const label = t('guide.progress', { visitedCount, totalCount });

  return (
    <View style={styles.row}>
      <Text variant="captionStrong" isTabular style={styles.label}>
        {label}
      </Text>
      <ProgressBar
        label={label}
        ratio={visitedCount / totalCount}
        color="michelin"
        style={styles.bar}
      />
      <Touchable onPress={() => navigation.navigate('MichelinComparison')} style={styles.link}>
        <Text variant="captionStrong" color="link">
          {t('guide.compare')}
        </Text>
        <Icon name="chevron-forward" size={14} color="link" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.xs },
  label: { flexShrink: 1 },
  bar: { flex: 1, minWidth: SPACING.xxl },
  link: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
