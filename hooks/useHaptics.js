import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';
import { useAdapters } from '../contexts/AdaptersContext.js';

export function useHaptics() {
  const { reportError } = useAdapters().crashReporter;

  return useMemo(
    () => ({
      playSelection() {
        Haptics.selectionAsync().catch(reportError);
      },
      playSuccess() {
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(reportError);
      },
    }),
    [reportError],
  );
}
