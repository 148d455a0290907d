import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

/** Returns `[exportFile, isExporting]`. `kind` is `backup`, `places` or `expenses`. */
export function useExportFile(kind) {
  const { i18n } = useTranslation();
  const { sharing } = useAdapters();
  const { exportFile } = useAccount();

  return useAsyncAction(
    () => sharing.shareFile(exportFile(kind, i18n)),
    'common:errors.shareFailed',
  );
}
