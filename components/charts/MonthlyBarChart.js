import { memo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { useLayoutWidth } from '../../hooks/useLayoutWidth.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH = 22;
const MIN_COLUMN_WIDTHS = { plain: 32, touchable: SIZES.touchTarget + SPACING.xs };

// Memoized, because measuring the chart changes the width of every column.
const MonthBar = memo(function MonthBar({ month, valueLabel, barHeight, color, showsYear }) {
  const { colors } = useTheme();
  const formatDate = useFormatDate();

  return (
    <>
      <Text variant="small" color="muted" isTabular>
        {valueLabel}
      </Text>
      <Svg width={BAR_WIDTH} height={barHeight}>
        <Rect
          width={BAR_WIDTH}
          height={barHeight}
          rx={Math.min(6, barHeight / 2)}
          fill={colors[color]}
        />
      </Svg>
      <Text variant="small" color="muted" isCentered>
        {formatDate(month, 'shortMonth')}
        {'\n'}
        <Text variant="smallStrong">{showsYear ? month.slice(0, 4) : ' '}</Text>
      </Text>
    </>
  );
});

function MonthColumn({ month, valueLabel, minWidth, onPress, ...barProps }) {
  const formatDate = useFormatDate();
  const Container = onPress ? Touchable : View;
  const monthLabel = formatDate(month, 'month');
  // Voice control needs a button's name to be its visible text.
  const containerProps = onPress
    ? { onPress, accessibilityHint: monthLabel }
    : { role: 'img', 'aria-label': `${monthLabel}: ${valueLabel}` };

  return (
    <Container accessible {...containerProps} style={[styles.column, { minWidth }]}>
      <MonthBar month={month} valueLabel={valueLabel} {...barProps} />
    </Container>
  );
}

/**
 * One bar per `{ month, value }` of `points`, oldest first, scrolled to the newest.
 * `highlightedMonth` is drawn in the accent colour; with `onSelectMonth`, bars are buttons.
 */
export function MonthlyBarChart({ points, highlightedMonth, formatValue = String, onSelectMonth }) {
  const scrollRef = useRef(null);
  const [width, handleLayout] = useLayoutWidth();
  const minWidth = MIN_COLUMN_WIDTHS[onSelectMonth ? 'touchable' : 'plain'];
  // A whole number of columns fills the width, so that no bar starts out clipped.
  const columnWidth = width > minWidth ? width / Math.floor(width / minWidth) : minWidth;
  const maxValue = Math.max(1, ...points.map(({ value }) => value));

  function getBarColor({ month, value }) {
    if (month === highlightedMonth) {
      return 'accent';
    }
    return value === 0 ? 'border' : 'chartBar';
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      tabIndex={0}
      onLayout={handleLayout}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.columns}
    >
      {points.map((point, index) => (
        <MonthColumn
          key={point.month}
          month={point.month}
          valueLabel={formatValue(point.value)}
          minWidth={columnWidth}
          barHeight={Math.max(MIN_BAR_HEIGHT, (point.value / maxValue) * MAX_BAR_HEIGHT)}
          color={getBarColor(point)}
          showsYear={index === 0 || point.month.endsWith('-01')}
          onPress={onSelectMonth && (() => onSelectMonth(point.month))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, justifyContent: 'space-between' },
  column: { alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
});
