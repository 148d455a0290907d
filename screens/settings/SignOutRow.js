import { useTranslation } from 'react-i18next';
import { IconRow } from '../../components/layout/IconRow.js';
import { useAccountState, useSession } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useConfirm } from '../../hooks/useConfirm.js';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const { signOut } = useSession();
  const unsentCount = useAccountState((state) => state.outbox.size);
  const confirm = useConfirm();

  const [requestSignOut, isSigningOut] = useAsyncAction(async () => {
    const hasUnsent = unsentCount > 0;
    const isConfirmed = await confirm({
      icon: hasUnsent ? 'cloud-offline' : 'log-out',
      title: t('signOut.question'),
      message: hasUnsent ? t('signOut.unsent', { count: unsentCount }) : t('signOut.synced'),
      confirmLabel: t(hasUnsent ? 'signOut.anyway' : 'signOut.title'),
      isDestructive: hasUnsent,
    });
    if (isConfirmed) {
      await signOut();
    }
  }, 'settings:signOut.failed');

  return (
    <IconRow
      icon="log-out"
      title={t('signOut.title')}
      disabled={isSigningOut}
      onPress={requestSignOut}
    />
  );
}
