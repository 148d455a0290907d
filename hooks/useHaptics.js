import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useAdapters } from '../contexts/AdaptersContext.js';

// On Android selectionAsync vibrates for 50 ms, which merges quick ticks into one buzz.
function playTick() {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
    : Haptics.selectionAsync();
}

export function useHaptics() {
  const { reportError } = useAdapters().crashReporter;

  return useMemo(
    () => ({
      playSelection() {
        playTick().catch(reportError);
      },
      playSuccess() {
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(reportError);
      },
    }),
    [reportError],
  );
}
