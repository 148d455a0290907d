import { useEffect, useState } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useShowDialog } from '../../contexts/OverlayContext.js';
import { useAccount, useAccountState } from '../../contexts/SessionContext.js';
import { useRecords } from '../../hooks/useRecords.js';
import { selectCoupleId, selectPartnerId } from '../../services/account/selectors.js';
import { openCelebrationLog } from '../../services/missionCelebrations.js';
import { startMissionCompletion } from '../../services/missionCompletion.js';
import { MissionCelebration } from './MissionCelebration.js';

function selectMembershipKey(state) {
  return `${selectCoupleId(state)}:${selectPartnerId(state)}`;
}

function CelebrationObserver({ membershipKey }) {
  const { storage, crashReporter } = useAdapters();
  const { userId } = useAccount();
  const missions = useRecords('missions');
  const showDialog = useShowDialog();
  const [log, setLog] = useState(null);

  useEffect(() => {
    openCelebrationLog({ storage, userId, membershipKey, nowMs: Date.now() })
      .then(setLog)
      .catch(crashReporter.reportError);
  }, [storage, userId, membershipKey, crashReporter]);

  useEffect(() => {
    async function celebrateCompletions() {
      for (const mission of await log.takeUncelebrated(missions)) {
        showDialog(MissionCelebration, { mission });
      }
    }
    if (log) {
      celebrateCompletions().catch(crashReporter.reportError);
    }
  }, [log, missions, showDialog, crashReporter]);

  return null;
}

/** Stores each mission's completion, and celebrates it once on this phone. */
export function MissionObserver() {
  const account = useAccount();
  const { reportError } = useAdapters().crashReporter;
  const membershipKey = useAccountState(selectMembershipKey);

  useEffect(() => startMissionCompletion(account, reportError), [account, reportError]);

  return <CelebrationObserver key={membershipKey} membershipKey={membershipKey} />;
}
