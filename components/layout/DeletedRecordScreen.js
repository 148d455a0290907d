import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DELETED_RETENTION_DAYS } from '../../constants/limits.js';
import { EmptyState } from './EmptyState.js';
import { Header } from './Header.js';
import { Screen } from './Screen.js';
import { ScrollContent } from './ScrollContent.js';

/** Replaces the detail of a record that the partner deleted while it was open. */
export function DeletedRecordScreen({ headerTitle, title }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const message = t('recentlyDeleted.restorable', { dayCount: DELETED_RETENTION_DAYS });
  const action = {
    variant: 'secondary',
    label: t('recentlyDeleted.open'),
    onPress: () => navigation.navigate('RecentlyDeleted'),
  };

  return (
    <Screen header={<Header exit="back" title={headerTitle} />}>
      <ScrollContent>
        <EmptyState icon="trash" title={title} message={message} action={action} />
      </ScrollContent>
    </Screen>
  );
}
