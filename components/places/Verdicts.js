import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DARK_THEME, RADII, SPACING } from '../../constants/theme.js';
import { ThemeContext, useTheme } from '../../contexts/ThemeContext.js';
import { findMichelinEntry, isStarred } from '../../domain/michelin/michelinEntries.js';
import { Text } from '../base/Text.js';
import { DistinctionBadge } from './DistinctionBadge.js';
import { StarRating } from './StarRating.js';

const ICON_SIZE = 18;
const ON_DARK_FILL = 'rgba(255, 255, 255, 0.1)';

function Verdict({ label, backgroundColor, children }) {
  return (
    <View style={[styles.verdict, { backgroundColor }]}>
      <Text variant="small">{label}</Text>
      {children}
    </View>
  );
}

/** The couple's `stars`, which may be null, beside the distinction of `michelinId` if it has one. */
export function Verdicts({ stars, michelinId, isOnDark }) {
  const { t } = useTranslation('michelin');
  const theme = useTheme();
  const entry = findMichelinEntry(michelinId);
  const backgroundColor = isOnDark ? ON_DARK_FILL : theme.colors.background;

  return (
    <ThemeContext value={isOnDark ? DARK_THEME : theme}>
      <View style={styles.row}>
        <Verdict label={t('verdicts.ours')} backgroundColor={backgroundColor}>
          {stars ? (
            <StarRating stars={stars} size={ICON_SIZE} />
          ) : (
            <Text variant="captionStrong" color="muted">
              {t('verdicts.unrated')}
            </Text>
          )}
        </Verdict>
        {entry && (
          <Verdict label={t('verdicts.guide')} backgroundColor={backgroundColor}>
            <DistinctionBadge
              distinction={entry.distinction}
              size={ICON_SIZE}
              showsLabel={!isStarred(entry)}
            />
          </Verdict>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  verdict: {
    flex: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
});
