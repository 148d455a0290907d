import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/layout/EmptyState.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';

/** Replaces the detail of a mission that the partner deleted while it was open. */
export function DeletedMissionScreen() {
  const { t } = useTranslation('missions');
  const navigation = useNavigation();

  return (
    <Screen header={<Header exit="close" title={t('detail.title')} />}>
      <EmptyState
        icon="trash"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
