import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button.js';
import { Card } from '../../components/base/Card.js';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { DELETED_RETENTION_DAYS } from '../../constants/limits.js';
import { canRetryMission } from '../../domain/missions.js';
import { useDeleteRecord } from '../../hooks/useDeleteRecord.js';
import { useMissions } from '../../hooks/useMissions.js';
import { CountedVisits } from './CountedVisits.js';
import { MissionOverviewCard } from './MissionOverviewCard.js';
import { MissionRules } from './MissionRules.js';
import { useStartMission } from './useStartMission.js';

function MissionHeader({ mission, navigation }) {
  const { t } = useTranslation('missions');
  const requestDelete = useDeleteRecord('missions');

  const editAction = {
    icon: 'create-outline',
    label: t('form.editTitle'),
    onPress: () => navigation.navigate('MissionForm', { missionId: mission.id }),
  };
  const deleteAction = {
    icon: 'trash-outline',
    label: t('delete.action'),
    onPress: () =>
      requestDelete(mission.id, {
        title: t('delete.title'),
        message: t('delete.message', { dayCount: DELETED_RETENTION_DAYS }),
        deletedMessage: t('delete.done'),
        onDeleted: navigation.goBack,
      }),
  };
  const actions = mission.state === 'completed' ? [deleteAction] : [editAction, deleteAction];

  return <Header exit="back" title={t('detail.title')} actions={actions} />;
}

export function MissionDetailScreen({ navigation, route }) {
  const { t } = useTranslation('missions');
  const missions = useMissions();
  const mission = missions.find(({ id }) => id === route.params.missionId);
  const { retryMission } = useStartMission(({ id }) => navigation.setParams({ missionId: id }));

  if (!mission) {
    return <DeletedRecordScreen headerTitle={t('detail.title')} title={t('deletedTitle')} />;
  }

  function renderNextStep() {
    if (canRetryMission(mission, missions)) {
      return <Button icon="refresh" label={t('retry')} onPress={() => retryMission(mission)} />;
    }
    if (mission.state !== 'active' || mission.type === 'custom') {
      return null;
    }
    if (mission.type === 'wishCompleted') {
      const openWishlist = () =>
        navigation.popTo('Tabs', { screen: 'Places', params: { segment: 'wishlist' } });
      return <Button icon="bookmark" label={t('detail.openWishlist')} onPress={openWishlist} />;
    }
    const openPlaceForm = () => navigation.navigate('PlaceForm');
    return <Button icon="add" label={t('detail.logVisit')} onPress={openPlaceForm} />;
  }

  return (
    <Screen
      header={<MissionHeader mission={mission} navigation={navigation} />}
      footer={renderNextStep()}
    >
      <ScrollContent>
        <MissionOverviewCard mission={mission} />
        <Card hasRows>
          <MissionRules mission={mission} />
        </Card>
        {mission.type !== 'custom' && <CountedVisits mission={mission} />}
      </ScrollContent>
    </Screen>
  );
}
