import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button.js';
import { Sheet } from '../../components/overlays/Sheet.js';

/**
 * A Sheet for a decision that can cost the user their records, so it offers an export. It hides
 * while the Backup screen is open and returns afterwards.
 */
export function RecordsSheet({ footer, ...sheetProps }) {
  const { t } = useTranslation('pairing');
  const navigation = useNavigation();

  if (!useIsFocused()) {
    return null;
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {footer}
          <Button
            variant="text"
            isCompact
            icon="download-outline"
            label={t('exportFirst')}
            onPress={() => navigation.navigate('Backup')}
          />
        </>
      }
    />
  );
}
