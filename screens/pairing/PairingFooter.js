import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button.js';
import { Text } from '../../components/base/Text.js';
import { useIsOffline } from '../../hooks/useSyncState.js';
import { MembershipButton } from './MembershipButton.js';
import { useHasPreviousScreen } from './useHasPreviousScreen.js';

export function PairingFooter({ form, isFirstRun, isWaitingForPartner, onOpenMap }) {
  const { t } = useTranslation('pairing');
  const isOffline = useIsOffline();
  const hasPreviousScreen = useHasPreviousScreen();
  const { mode, runningAction, failureReason, submitAction } = form;

  if (isWaitingForPartner) {
    return (
      <>
        <Button variant="secondary" label={t('openMap')} onPress={onOpenMap} />
        <Text variant="caption" color="muted" isCentered>
          {t('invite.soloHint')}
        </Text>
      </>
    );
  }
  return (
    <>
      <MembershipButton
        label={t(`${mode}.submit`)}
        isLoading={runningAction === mode}
        failureReason={failureReason}
        onPress={() => submitAction(mode)}
      />
      {isFirstRun && mode === 'create' && (
        <Button
          variant="text"
          isCompact
          label={t('startSolo')}
          isLoading={runningAction === 'solo'}
          disabled={isOffline}
          onPress={() => submitAction('solo')}
        />
      )}
      {!isFirstRun && !hasPreviousScreen && (
        <Button variant="text" isCompact label={t('openMap')} onPress={onOpenMap} />
      )}
    </>
  );
}
