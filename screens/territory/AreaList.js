import { useMemo } from 'react';
import { View } from 'react-native';
import { ListContent } from '../../components/layout/ListContent.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { ClaimRow, ProgressRow } from './AreaRows.js';

function flattenSection({ title, rowType, areaCodes }) {
  const rows = areaCodes.map((areaCode, index) => ({
    key: areaCode,
    type: rowType,
    isFirst: index === 0,
    isLast: index === areaCodes.length - 1,
  }));
  return title && rows.length > 0
    ? [{ key: title, type: 'header', rowCount: rows.length }, ...rows]
    : rows;
}

/**
 * A list of `sections`, each `{ title, rowType, areaCodes }` and drawn as one card. `rowType` is
 * `progress`, or `claim` for rows that call `onSelectArea(areaCode)`.
 */
export function AreaList({ sections, onSelectArea, ...listProps }) {
  const styles = useStyles();
  const items = useMemo(() => sections.flatMap(flattenSection), [sections]);

  function renderItem({ item: { key, type, rowCount, isFirst, isLast } }) {
    if (type === 'header') {
      return <SectionHeader title={key} detail={String(rowCount)} style={styles.header} />;
    }
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {type === 'claim' ? (
          <ClaimRow areaCode={key} onSelect={onSelectArea} />
        ) : (
          <ProgressRow areaCode={key} />
        )}
      </View>
    );
  }

  return (
    <ListContent
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { marginTop: SPACING.sm, marginBottom: 0 },
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  firstRow: {
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    paddingBottom: SPACING.sm,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
