import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView.js';

/** The scrolling content of a Screen, with page margins and a gap between its children. */
export function ScrollContent({ contentContainerStyle, ...props }) {
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <KeyboardAwareScrollView
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.page,
  },
});
