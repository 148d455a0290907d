import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { CodeTiles } from './CodeTiles.js';
import { PairingCard } from './PairingCard.js';

export function InviteCodeCard({ invite: { code, remainingMinutes } }) {
  const { t } = useTranslation('pairing');
  const { sharing } = useAdapters();
  const showToast = useShowToast();

  const [shareCode] = useAsyncAction(
    () => sharing.shareText(t('invite.shareMessage', { code })),
    'common:errors.shareFailed',
  );
  const [copyCode] = useAsyncAction(async () => {
    await sharing.copyText(code);
    showToast({ message: t('invite.copied') });
  }, 'pairing:errors.unexpected');

  const hours = Math.floor(remainingMinutes / minutesInHour);
  const minutes = remainingMinutes % minutesInHour;
  const expiryKey = hours > 0 ? 'invite.expiresInHours' : 'invite.expiresInMinutes';

  return (
    <PairingCard heading={t('invite.heading')} message={t(expiryKey, { hours, minutes })}>
      <CodeTiles
        accessible
        role="img"
        // The spaces make a screen reader spell the code.
        aria-label={t('invite.codeLabel', { code: [...code].join(' ') })}
        code={code}
      />
      <View style={styles.actions}>
        <Button
          icon="share-outline"
          label={t('common:actions.share')}
          onPress={shareCode}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('invite.copy')}
          onPress={copyCode}
          style={styles.action}
        />
      </View>
    </PairingCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
