import { useMemo } from 'react';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { listUpcomingOccasions } from '../../domain/milestones.js';
import { MissionSummary } from '../missions/MissionSummary.js';
import { InvitePartnerCard } from '../pairing/InvitePartnerCard.js';
import { CelebrationCard } from './CelebrationCard.js';
import { ComingUpSection } from './ComingUpSection.js';
import { DueReminders } from './DueReminders.js';
import { TogetherHeader } from './TogetherHeader.js';
import { useOccasionSources } from './useOccasions.js';

export function TogetherScreen() {
  const sources = useOccasionSources();
  const occasions = useMemo(() => listUpcomingOccasions(sources), [sources]);
  const todaysOccasions = occasions.filter(({ date }) => date === sources.today);

  return (
    <Screen header={<TogetherHeader />}>
      <ScrollContent>
        {todaysOccasions.map((occasion) => (
          <CelebrationCard key={occasion.id} occasion={occasion} />
        ))}
        <DueReminders />
        <InvitePartnerCard />
        <ComingUpSection occasions={occasions} />
        <MissionSummary />
      </ScrollContent>
    </Screen>
  );
}
