import { FlashList } from '@shopify/flash-list';
import { Keyboard } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';

// FlashList anchors the first visible row by default, which hides new rows in a sorted list.
const NO_SCROLL_ANCHORING = { disabled: true };

/** The content of a Screen that has too many rows for ScrollContent. Rows are recycled. */
export function ListContent({ contentContainerStyle, ...props }) {
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{
        paddingTop: SPACING.md,
        paddingHorizontal: SPACING.page,
        paddingBottom,
        ...contentContainerStyle,
      }}
      {...props}
    />
  );
}
