import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button.js';
import { IconTile } from '../../components/base/IconTile.js';
import { CoupleAvatars } from '../../components/couple/Avatar.js';
import { Confetti } from '../../components/overlays/Confetti.js';
import { Dialog } from '../../components/overlays/Dialog.js';
import { useCouple, useMember } from '../../hooks/useCouple.js';
import { useHaptics } from '../../hooks/useHaptics.js';

export function PairedDialog({ onClose }) {
  const { t } = useTranslation('pairing');
  const { nickname } = useMember(useCouple().partnerId);
  const { playSuccess } = useHaptics();

  useEffect(playSuccess, [playSuccess]);

  return (
    <Dialog
      illustration={
        <Confetti>
          <CoupleAvatars size={72} />
        </Confetti>
      }
      title={t('paired.title', { name: nickname })}
      message={t('paired.message')}
      actions={<Button label={t('paired.dismiss')} onPress={onClose} />}
      onClose={onClose}
    />
  );
}

export function PartnerLeftDialog({ onClose }) {
  const { t } = useTranslation('pairing');
  return (
    <Dialog
      illustration={<IconTile icon="heart-dislike" size={56} />}
      title={t('partnerLeft.title')}
      message={t('partnerLeft.message')}
      actions={<Button label={t('partnerLeft.dismiss')} onPress={onClose} />}
      onClose={onClose}
    />
  );
}
