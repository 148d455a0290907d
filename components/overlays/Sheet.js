import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { IconButton } from '../base/IconButton.js';
import { Text } from '../base/Text.js';
import { KeyboardAwareScrollView } from '../layout/KeyboardAwareScrollView.js';
import { ModalLayer } from './ModalLayer.js';

const ENTRY_DISTANCE = 80;
const DISMISS_DISTANCE = 80;
const DRAG_THRESHOLD = 8;
const SLIDE_TIMING = { duration: 200 };

function SheetPanel({ title, subtitle, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_THRESHOLD)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
      // onClose may ask a question first and leave the sheet open.
      offsetY.set(withTiming(0, SLIDE_TIMING));
    });

  const insetStyle = { marginTop: top + SPACING.xxl, paddingBottom: bottom + SPACING.md };
  return (
    <Animated.View style={[styles.panel, insetStyle, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="caption" color="muted">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <KeyboardAwareScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

/** A bottom sheet, open while mounted. Takes `title`, `subtitle`, `footer`, `onClose` and children. */
export function Sheet(props) {
  const styles = useStyles();
  return (
    <ModalLayer label={props.title} onClose={props.onClose} style={styles.layer}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  titles: { flex: 1, paddingVertical: 6 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  footer: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingHorizontal: SPACING.xl },
}));
