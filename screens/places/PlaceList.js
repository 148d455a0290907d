import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListContent } from '../../components/layout/ListContent.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { SPACING } from '../../constants/theme.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { useScrollReset } from '../../hooks/useScrollReset.js';
import { NoMatches } from './NoMatches.js';
import { PlaceCard } from './PlaceCard.js';

function PlaceSection({ section: { sortOrder, sectionKey, placeCount } }) {
  const { t } = useTranslation('places');
  const formatDate = useFormatDate();
  const formatGrade = (grade) => (grade ? t('common:grade', { grade }) : t('noGrade'));

  return (
    <SectionHeader
      title={sortOrder === 'date' ? formatDate(sectionKey, 'month') : formatGrade(sectionKey)}
      detail={t('placeCount', { count: placeCount })}
      style={styles.section}
    />
  );
}

/** Shows the `items` of insertSections. A change of `view`, which produced them, scrolls to the top. */
export function PlaceList({ items, view, onClearFilters }) {
  const { t } = useTranslation('places');
  const listRef = useScrollReset(view);
  const { sortOrder, category, grade } = view;

  return (
    <ListContent
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => (item.isSection ? 'section' : 'place')}
      renderItem={({ item }) =>
        item.isSection ? (
          <PlaceSection section={item} />
        ) : (
          <PlaceCard place={item} isUnderMonth={sortOrder === 'date'} />
        )
      }
      ListEmptyComponent={
        <NoMatches
          queryHint={t('noMatch.queryMessage')}
          onClearFilters={category || grade ? onClearFilters : undefined}
        />
      }
      contentContainerStyle={{ paddingTop: items[0]?.isSection ? SPACING.xs : SPACING.sm }}
    />
  );
}

const styles = StyleSheet.create({
  section: { minHeight: 36, marginTop: 0, marginBottom: SPACING.xs },
});
