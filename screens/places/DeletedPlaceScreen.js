import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/layout/EmptyState.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { DELETED_RETENTION_DAYS } from '../../constants/limits.js';

export function DeletedPlaceScreen() {
  const { t } = useTranslation('places');
  const navigation = useNavigation();

  return (
    <Screen header={<Header exit="back" title={t('common:tabs.Places')} />}>
      <ScrollContent>
        <EmptyState
          icon="trash"
          title={t('deleted.title')}
          message={t('deleted.message', { dayCount: DELETED_RETENTION_DAYS })}
          action={{
            variant: 'secondary',
            label: t('deleted.action'),
            onPress: () => navigation.navigate('RecentlyDeleted'),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
