import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/base/Chip.js';
import { IconTile } from '../../components/base/IconTile.js';
import { OptionSheet } from '../../components/overlays/OptionSheet.js';
import { GradeBadge } from '../../components/places/GradeBadge.js';
import { GRADES, PLACE_CATEGORIES } from '../../constants/records.js';
import { CATEGORY_STYLES, SPACING } from '../../constants/theme.js';

function GradeFilterChip({ grade, onChange }) {
  const { t } = useTranslation('places');
  const [isOpen, setIsOpen] = useState(false);
  const formatGrade = (value) =>
    value ? t('common:grade', { grade: value }) : t('filters.allGrades');

  return (
    <>
      <Chip
        role="button"
        icon="options-outline"
        label={formatGrade(grade)}
        isSelected={grade !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('filters.gradeTitle')}
          options={[null, ...GRADES].map((value) => ({
            value,
            label: formatGrade(value),
            leading: value ? <GradeBadge grade={value} /> : <IconTile icon="apps" size={28} />,
            description: value && t(`gradeMeanings.${value}`),
          }))}
          selectedValue={grade}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Edits the `filters` of domain/places/filterPlaces.js. It spans the screen, above the list. */
export function PlaceFilterChips({ filters, onChange, hasGradeFilter = true }) {
  const { t } = useTranslation('places');
  const selectCategory = (category) => onChange({ ...filters, category });

  return (
    <ChipRow style={styles.row}>
      {hasGradeFilter && (
        <GradeFilterChip
          grade={filters.grade}
          onChange={(grade) => onChange({ ...filters, grade })}
        />
      )}
      <Chip
        label={t('filters.allCategories')}
        isSelected={filters.category === null}
        onPress={() => selectCategory(null)}
      />
      {PLACE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          icon={`${CATEGORY_STYLES[category].icon}-outline`}
          label={t(`common:categories.${category}`)}
          isSelected={filters.category === category}
          onPress={() => selectCategory(filters.category === category ? null : category)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.sm },
});
