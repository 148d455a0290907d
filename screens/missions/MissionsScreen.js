import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button.js';
import { Card } from '../../components/base/Card.js';
import { EmptyState } from '../../components/layout/EmptyState.js';
import { Header } from '../../components/layout/Header.js';
import { PagedSection } from '../../components/layout/PagedSection.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { Skeleton } from '../../components/layout/Skeleton.js';
import { canRetryMission, groupMissionsByState } from '../../domain/missions.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';
import { useMissions } from '../../hooks/useMissions.js';
import { useIsDownloading } from '../../hooks/useSyncState.js';
import { MissionCard } from './MissionCard.js';
import { Trophy } from './MissionIcon.js';
import { PastMissionRow } from './PastMissionRow.js';
import { TemplateCarousel } from './TemplateCarousel.js';
import { useStartMission } from './useStartMission.js';

function NoActiveMissions({ onCreate }) {
  const { t } = useTranslation('missions');

  if (useIsDownloading()) {
    return <Skeleton rowCount={2} />;
  }
  return (
    <Card hasRows>
      <EmptyState
        illustration={<Trophy size={72} />}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ variant: 'secondary', icon: 'add', label: t('empty.action'), onPress: onCreate }}
      />
    </Card>
  );
}

function RetryButton({ mission, onStarted }) {
  const { t } = useTranslation('missions');
  const { formatTitle } = useMissionLabels();
  const { retryMission } = useStartMission(onStarted);

  return (
    <Button
      variant="secondary"
      isCompact
      label={t('retry')}
      aria-label={t('retryLabel', { title: formatTitle(mission) })}
      onPress={() => retryMission(mission)}
    />
  );
}

export function MissionsScreen({ navigation }) {
  const { t } = useTranslation('missions');
  const scrollRef = useRef(null);
  const missions = useMissions();
  const { active, completed, expired } = groupMissionsByState(missions);

  const openForm = () => navigation.navigate('MissionForm');
  const scrollToActive = () => scrollRef.current?.scrollTo({ y: 0 });
  const renderPastMission = (mission) => (
    <PastMissionRow
      key={mission.id}
      mission={mission}
      action={
        canRetryMission(mission, missions) && (
          <RetryButton mission={mission} onStarted={scrollToActive} />
        )
      }
    />
  );

  return (
    <Screen
      header={
        <Header
          exit="back"
          title={t('title')}
          subtitle={t('subtitle', { activeCount: active.length, completedCount: completed.length })}
          actions={[{ icon: 'add', label: t('form.newTitle'), onPress: openForm }]}
        />
      }
    >
      <ScrollContent ref={scrollRef}>
        {active.length === 0 && <NoActiveMissions onCreate={openForm} />}
        {active.map((mission) => (
          <MissionCard
            key={mission.id}
            mission={mission}
            onPress={() => navigation.navigate('MissionDetail', { missionId: mission.id })}
          />
        ))}
        <TemplateCarousel missions={missions} onStarted={scrollToActive} />
        <PagedSection
          title={t('sections.completed')}
          items={completed}
          renderItem={renderPastMission}
        />
        <PagedSection
          title={t('sections.expired')}
          items={expired}
          renderItem={renderPastMission}
        />
      </ScrollContent>
    </Screen>
  );
}
