import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * The base of every control: dims while pressed and ignores the second tap of a double tap.
 * Controls that users tap in quick succession, such as steppers and toggles, set `isRepeatable`.
 */
export function Touchable({ onPress, isRepeatable, disabled, role = 'button', style, ...props }) {
  const lastPressMsRef = useRef(-Infinity);

  function handlePress() {
    const nowMs = performance.now();
    if (isRepeatable || nowMs - lastPressMsRef.current >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressMsRef.current = nowMs;
      onPress();
    }
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
