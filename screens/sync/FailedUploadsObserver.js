import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { selectFailedCount } from '../../services/account/selectors.js';

/** Announces each refusal when it happens. A Retry that fails again would otherwise look ignored. */
export function FailedUploadsObserver() {
  const { t } = useTranslation('sync');
  const { store } = useAccount();
  const showToast = useShowToast();

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (selectFailedCount(state) > selectFailedCount(previousState)) {
          showToast({ message: t('refused'), isError: true });
        }
      }),
    [store, showToast, t],
  );

  return null;
}
