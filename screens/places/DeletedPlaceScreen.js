import { useTranslation } from 'react-i18next';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen.js';
import { DELETED_RETENTION_DAYS } from '../../constants/limits.js';

export function DeletedPlaceScreen() {
  const { t } = useTranslation('places');
  return (
    <DeletedRecordScreen
      headerTitle={t('common:tabs.Places')}
      title={t('deleted.title')}
      message={t('deleted.message', { dayCount: DELETED_RETENTION_DAYS })}
      actionLabel={t('deleted.action')}
    />
  );
}
