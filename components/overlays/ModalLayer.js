import { Portal } from '@gorhom/portal';
import { BlurView } from 'expo-blur';
import { useEffect, useId } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useOverlayState } from '../../contexts/OverlayContext.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { KeyboardAvoidingPage } from '../layout/KeyboardAvoidingPage.js';

/**
 * Shows `children` above the dimmed app while mounted. It is a portal rather than a native Modal,
 * because iOS presents one Modal at a time and would hide toasts beneath it. The children therefore
 * see the app's contexts, but none that a screen provides.
 */
export function ModalLayer({ label, onClose, style, children }) {
  const styles = useStyles();
  const registerModal = useOverlayState((state) => state.registerModal);
  // The portal host sets no keys, so a layer would otherwise inherit the state of the one it replaces.
  const layerKey = useId();
  useAndroidBackButton(onClose);
  useAnnouncement(label);

  useEffect(() => {
    Keyboard.dismiss();
    return registerModal();
  }, [registerModal]);

  return (
    <Portal>
      <Animated.View
        key={layerKey}
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={() => onClose()}
        entering={FadeIn.duration(160)}
        exiting={FadeOut.duration(120)}
        style={StyleSheet.absoluteFill}
      >
        <BlurView intensity={12} tint="dark" style={StyleSheet.absoluteFill} />
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <KeyboardAvoidingPage style={[styles.content, style]}>{children}</KeyboardAvoidingPage>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
