import { useEffect } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { RADII, SIZES, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useTabBarOffset } from '../../hooks/useBottomInset.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

/** A message above the tab bar or a form's footer. Only its action intercepts touches. */
export function Toast({ message, icon = 'checkmark-circle', isError, action, onHide }) {
  const styles = useStyles();
  const marginBottom = useTabBarOffset() + SIZES.tabBar + SPACING.xxl;
  const durationMs = action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, onHide]);

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <Animated.View
      role="status"
      entering={FadeIn.duration(160)}
      exiting={FadeOut.duration(120)}
      style={[styles.toast, { marginBottom }]}
    >
      <Icon name={isError ? 'alert-circle' : icon} color="inverseLink" style={styles.passive} />
      <Text variant="captionStrong" color="onInverse" style={[styles.message, styles.passive]}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="bodyStrong" color="inverseLink">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.page,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
