import { useTranslation } from 'react-i18next';
import { Button } from '../base/Button.js';
import { IconTile } from '../base/IconTile.js';
import { Dialog } from './Dialog.js';

/** Calls `onClose` with true when confirmed, and with false when cancelled or dismissed. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Dialog
      illustration={
        icon && <IconTile icon={icon} color={isDestructive ? 'danger' : 'link'} size={56} />
      }
      title={title}
      message={message}
      onClose={() => onClose(false)}
      actions={
        <>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={() => onClose(false)}
          />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
