import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` whenever the app becomes active again. */
export function useOnForeground(onForeground) {
  const handleChange = useEffectEvent((appState) => {
    if (appState === 'active') {
      onForeground();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleChange(appState));
    return () => subscription.remove();
  }, []);
}
