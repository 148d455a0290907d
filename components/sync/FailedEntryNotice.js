import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { isPurged } from '../../domain/merge.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useConfirm } from '../../hooks/useConfirm.js';
import { Button } from '../base/Button.js';
import { Notice } from '../base/Notice.js';

/** Says why the failed `entry` at `path` was not uploaded, and offers Retry and Discard. */
export function FailedEntryNotice({ path, entry, style }) {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { retryFailedEntry, discardFailedEntry } = useAccount();
  const confirm = useConfirm();

  const [retryUpload] = useAsyncAction(() => retryFailedEntry(path));
  const [requestDiscard] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      icon: 'arrow-undo',
      title: t('discardDialog.title'),
      message: t(entry.serverDocument ? 'discardDialog.reverts' : 'discardDialog.removes'),
      confirmLabel: t('discardDialog.confirm'),
      cancelLabel: t('discardDialog.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardFailedEntry(path);
    }
  });

  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button };
  return (
    <View style={[styles.container, style]}>
      <Notice isError message={t(isPurged(entry) ? 'purged' : 'failed')}>
        <View style={styles.actions}>
          <Button label={t('retry')} onPress={retryUpload} {...buttonProps} />
          <Button label={t('discard')} onPress={requestDiscard} {...buttonProps} />
        </View>
      </Notice>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignSelf: 'stretch' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, backgroundColor: colors.surface },
}));
