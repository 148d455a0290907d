import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { SyncBanner } from '../sync/SyncBanner.js';
import { KeyboardAvoidingPage } from './KeyboardAvoidingPage.js';

/** A page: `header`, the sync banner, the content, and a `footer` that stays above the keyboard. */
export function Screen({ header, footer, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingPage style={styles.screen}>
      {header}
      <SyncBanner style={styles.banner} />
      <View style={styles.content}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingPage>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { marginTop: SPACING.md, marginHorizontal: SPACING.page },
  content: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.page,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
