import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/forms/SwitchRow.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';

/** Offers to add the new place to `venue`, which has the same name, instead of duplicating it. */
export function RevisitOffer({ venue, value, onChange }) {
  const { t } = useTranslation('placeForm');
  const styles = useStyles();
  const formatDate = useFormatDate();
  const status = useWatch({ name: 'status' });
  const subtitle = venue.wish
    ? t('offer.wished.reason')
    : t('offer.visited.reason', {
        count: venue.visits.length,
        date: formatDate(venue.place.visitedAt),
      });

  return (
    <SwitchRow
      title={t(`offer.${venue.wish ? 'wished' : 'visited'}.actions.${status}`)}
      subtitle={subtitle}
      value={value}
      onChange={onChange}
      style={styles.offer}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  offer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
}));
