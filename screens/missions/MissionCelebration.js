import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/base/Badge.js';
import { Button } from '../../components/base/Button.js';
import { Confetti } from '../../components/overlays/Confetti.js';
import { Dialog } from '../../components/overlays/Dialog.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';
import { Trophy } from './MissionIcon.js';

export function MissionCelebration({ mission, onClose }) {
  const { t } = useTranslation('missions');
  const { formatTitle, formatStatus } = useMissionLabels();
  const { playSuccess } = useHaptics();

  useEffect(() => playSuccess(), [playSuccess]);

  return (
    <Dialog
      illustration={
        <Confetti>
          <Trophy size={112} />
        </Confetti>
      }
      title={t('celebration.title')}
      message={formatTitle(mission)}
      onClose={onClose}
      actions={<Button label={t('celebration.dismiss')} onPress={onClose} />}
    >
      <Badge icon="checkmark-circle" label={formatStatus(mission)} style={styles.badge} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
});
