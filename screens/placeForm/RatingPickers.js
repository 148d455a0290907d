import { range } from 'es-toolkit/math';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/base/Icon.js';
import { Text } from '../../components/base/Text.js';
import { Touchable } from '../../components/base/Touchable.js';
import { FieldRow } from '../../components/forms/FieldRow.js';
import { MAX_STARS } from '../../constants/limits.js';
import { GRADES } from '../../constants/records.js';
import { GRADE_COLORS, RADII, SIZES, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useHaptics } from '../../hooks/useHaptics.js';

const STAR_COUNTS = range(1, MAX_STARS + 1);

/** A disabled rating looks empty but keeps its value. Choosing the selected option clears it. */
function useRatingField(name, disabled) {
  const { field } = useController({ name });
  const { playSelection } = useHaptics();
  const value = disabled ? null : field.value;

  function getOptionProps(option) {
    return {
      role: 'radio',
      'aria-checked': option === value,
      disabled,
      onPress() {
        playSelection();
        field.onChange(option === value ? null : option);
      },
    };
  }

  return { value, getOptionProps };
}

export function GradePicker({ disabled }) {
  const { t } = useTranslation('placeForm');
  const styles = useStyles();
  const { value, getOptionProps } = useRatingField('grade', disabled);

  return (
    <FieldRow label={t('fields.grade')}>
      <View role="radiogroup" aria-label={t('fields.grade')} style={styles.grades}>
        {GRADES.map((grade) => {
          const { fill, text } = GRADE_COLORS[grade];
          const isSelected = grade === value;
          return (
            <Touchable
              key={grade}
              aria-label={t('common:grade', { grade })}
              style={[styles.grade, isSelected && { backgroundColor: fill, borderColor: text }]}
              {...getOptionProps(grade)}
            >
              <Text variant="section" color={isSelected ? text : 'muted'}>
                {grade}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldRow>
  );
}

export function StarPicker({ disabled }) {
  const { t } = useTranslation('placeForm');
  const styles = useStyles();
  const { value, getOptionProps } = useRatingField('stars', disabled);

  return (
    <FieldRow label={t('fields.stars')}>
      <View role="radiogroup" aria-label={t('fields.stars')} style={styles.stars}>
        {STAR_COUNTS.map((count) => {
          const isLit = value !== null && count <= value;
          return (
            <Touchable
              key={count}
              aria-label={t('common:stars', { count })}
              style={styles.star}
              {...getOptionProps(count)}
            >
              <Icon
                name={isLit ? 'star' : 'star-outline'}
                size={34}
                color={isLit ? 'star' : 'borderStrong'}
              />
            </Touchable>
          );
        })}
      </View>
    </FieldRow>
  );
}

const OPTION_STYLE = {
  minWidth: SIZES.touchTarget,
  minHeight: SIZES.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
};

const useStyles = createThemedStyles(({ colors }) => ({
  grades: { flexDirection: 'row', gap: SPACING.xs },
  grade: {
    ...OPTION_STYLE,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
  stars: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  star: OPTION_STYLE,
}));
