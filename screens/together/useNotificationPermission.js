import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { usePermissionStatus } from '../../hooks/usePermissionStatus.js';

/** Returns `{ status, requestIfUndetermined, openSettings }`. Both actions show their own errors. */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const { status, requestPermission } = usePermissionStatus(notifications);

  const [requestIfUndetermined] = useAsyncAction(async () => {
    if (status === 'undetermined') {
      await requestPermission();
    }
  }, 'reminders:permission.requestFailed');
  const [openSettings] = useAsyncAction(notifications.openSettings, 'common:errors.openFailed');

  return { status, requestIfUndetermined, openSettings };
}
