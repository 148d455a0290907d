import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button.js';
import { Notice } from '../../components/base/Notice.js';
import { useIsOffline } from '../../hooks/useSyncState.js';

/** A Button that needs the server, below the reason why it is disabled or why its call failed. */
export function MembershipButton({ failureReason, disabled, ...buttonProps }) {
  const { t } = useTranslation('pairing');
  const isOffline = useIsOffline();

  return (
    <>
      {isOffline && <Notice icon="wifi" message={t('needsConnection')} />}
      {!isOffline && failureReason && <Notice isError message={t(`errors.${failureReason}`)} />}
      <Button disabled={disabled || isOffline} {...buttonProps} />
    </>
  );
}
