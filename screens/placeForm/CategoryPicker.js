import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/base/Text.js';
import { Touchable } from '../../components/base/Touchable.js';
import { CategoryTile } from '../../components/places/CategoryTile.js';
import { PLACE_CATEGORIES } from '../../constants/records.js';
import { SPACING } from '../../constants/theme.js';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow.js';

// Memoized, because every keystroke of the name renders the form.
export const CategoryPicker = memo(function CategoryPicker() {
  const { t } = useTranslation('placeForm');
  const { field } = useController({ name: 'category' });
  const isSingleRow = !useIsNarrowWindow();

  return (
    <View role="radiogroup" aria-label={t('fields.category')} style={styles.options}>
      {PLACE_CATEGORIES.map((category) => {
        const isSelected = category === field.value;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            isRepeatable
            onPress={() => field.onChange(category)}
            style={[styles.option, !isSingleRow && styles.thirdWidth]}
          >
            <CategoryTile category={category} isFilled={isSelected} />
            <Text
              variant={isSelected ? 'smallStrong' : 'small'}
              color={isSelected ? 'text' : 'muted'}
            >
              {t(`common:categories.${category}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  option: { alignItems: 'center', gap: SPACING.xs },
  thirdWidth: { width: '33%' },
});
