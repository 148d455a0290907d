import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

/**
 * Returns `value` frozen while another screen covers the map, and one render late otherwise. A save
 * therefore never waits for the overlays that are derived from it.
 */
export function useOverlayInput(value) {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) {
    setFocusedValue(value);
  }
  return useDeferredValue(focusedValue);
}
