import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField.js';
import { useCouple } from '../../hooks/useCouple.js';
import { InviteCodeField } from './InviteCodeField.js';
import { PairingCard } from './PairingCard.js';

export function PairingFormCard({ form, isFirstRun }) {
  const { t } = useTranslation('pairing');
  const { couple } = useCouple();
  const { control, mode, codeError, clearFailure, submitAction } = form;
  // An active invite has a card of its own, so a code that exists here has expired.
  const textKey = mode === 'create' && couple?.inviteCode ? 'expired' : mode;

  return (
    <PairingCard heading={t(`${textKey}.heading`)} message={t(`${textKey}.message`)}>
      {mode === 'join' && (
        <InviteCodeField
          control={control}
          serverError={codeError}
          onEdit={clearFailure}
          onSubmit={() => submitAction('join')}
        />
      )}
      {isFirstRun && (
        <TextField
          control={control}
          name="nickname"
          label={t('nickname')}
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </PairingCard>
  );
}
