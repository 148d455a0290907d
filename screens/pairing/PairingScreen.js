import { useCallback, useEffect } from 'react';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { useCouple } from '../../hooks/useCouple.js';
import { EarlierRecordsSheet } from './EarlierRecordsSheet.js';
import { InviteCodeCard } from './InviteCodeCard.js';
import { PairingFooter } from './PairingFooter.js';
import { PairingFormCard } from './PairingFormCard.js';
import { PairingHeader } from './PairingHeader.js';
import { StartDateCard } from './StartDateCard.js';
import { useActiveInvite } from './useActiveInvite.js';
import { usePairingForm } from './usePairingForm.js';

export function PairingScreen({ navigation, route }) {
  const { couple, partnerId } = useCouple();
  const openMap = useCallback(() => navigation.popTo('Tabs', { screen: 'Map' }), [navigation]);
  const form = usePairingForm(route.params?.mode ?? 'create');
  const activeInvite = useActiveInvite();
  const visibleInvite = form.mode === 'create' ? activeInvite : null;
  const hasStartedSolo = couple !== null && form.latestAction === 'solo';
  const isFinished = hasStartedSolo || partnerId !== null;
  // Keeps the layout unchanged during the transition to the map.
  const isFirstRun = couple === null || hasStartedSolo;

  useEffect(() => {
    if (isFinished) {
      openMap();
    }
  }, [isFinished, openMap]);

  return (
    <Screen
      header={
        <PairingHeader mode={form.mode} isFirstRun={isFirstRun} onModeChange={form.changeMode} />
      }
      footer={
        <PairingFooter
          form={form}
          isFirstRun={isFirstRun}
          isWaitingForPartner={visibleInvite !== null}
          onOpenMap={openMap}
        />
      }
    >
      <ScrollContent>
        {visibleInvite ? (
          <InviteCodeCard invite={visibleInvite} />
        ) : (
          <PairingFormCard form={form} isFirstRun={isFirstRun} />
        )}
        {form.mode === 'create' && <StartDateCard control={form.control} />}
      </ScrollContent>
      {form.isChoiceRequired && (
        <EarlierRecordsSheet onChoose={form.submitChoice} onClose={form.clearFailure} />
      )}
    </Screen>
  );
}
