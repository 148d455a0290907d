import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/base/Notice.js';
import { OptionSheet } from '../../components/overlays/OptionSheet.js';
import { LocationProblemNotice } from '../../components/places/LocationProblemNotice.js';
import { SPACING } from '../../constants/theme.js';

const ICONS_BY_ORDER = { distinction: 'flower', distance: 'navigate' };

export function EntrySortSheet({ sort, onClose }) {
  const { t } = useTranslation('michelin');
  return (
    <OptionSheet
      title={t('sort.title')}
      options={Object.entries(ICONS_BY_ORDER).map(([value, icon]) => ({
        value,
        icon,
        label: t(`sort.${value}.label`),
        description: t(`sort.${value}.description`),
      }))}
      selectedValue={sort.order}
      onSelect={sort.selectOrder}
      onClose={onClose}
    />
  );
}

/** Explains why a list that should be sorted by distance is not yet, or only roughly. */
export function EntrySortNotice({ sort: { order, origin, isLocating, problem, selectOrder } }) {
  const { t } = useTranslation('michelin');
  if (order !== 'distance') {
    return null;
  }
  if (isLocating || origin?.isApproximate) {
    return (
      <View style={styles.notice}>
        <Notice
          icon="navigate-circle"
          message={t(isLocating ? 'sort.locating' : 'sort.approximate')}
        />
      </View>
    );
  }
  return (
    <LocationProblemNotice
      problem={problem}
      onRetry={() => selectOrder('distance')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.sm },
});
