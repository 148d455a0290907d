import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/base/Button.js';
import { TextField } from '../../components/forms/TextField.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { nicknameSchema } from '../../domain/fieldSchemas.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard.js';

const resolver = zodResolver(z.object({ nickname: nicknameSchema }));

export function NicknameSheet({ nickname, onClose }) {
  const { t } = useTranslation('settings');
  const { updateNickname } = useAccount();
  const confirmDiscard = useConfirmDiscard();
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { nickname } });
  const { isDirty } = formState;

  const [saveNickname] = useAsyncAction(async (values) => {
    if (isDirty) {
      await updateNickname(values.nickname);
    }
    onClose();
  });
  const submitForm = handleSubmit(saveNickname);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('nickname.change')}
      subtitle={t('nickname.description')}
      footer={<Button label={t('common:actions.save')} onPress={submitForm} />}
      onClose={requestClose}
    >
      <TextField
        control={control}
        name="nickname"
        label={t('nickname.label')}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
