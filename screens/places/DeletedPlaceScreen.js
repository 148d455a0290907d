import { useTranslation } from 'react-i18next';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen.js';

export function DeletedPlaceScreen() {
  const { t } = useTranslation('places');
  return <DeletedRecordScreen headerTitle={t('common:tabs.Places')} title={t('deleted.title')} />;
}
