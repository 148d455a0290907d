import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AreaTile } from '../../components/areas/AreaOutline.js';
import { Button } from '../../components/base/Button.js';
import { TextField } from '../../components/forms/TextField.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { formatAreaName, formatAreaParents } from '../../domain/areas/areaLabels.js';
import { buildWishAreaFields, wishAreaFormSchema } from '../../domain/wishArea.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard.js';

/** Saves the dong of `spin` as a wish, with an optional note. */
export function SaveWishSheet({ spin, onClose }) {
  const { t } = useTranslation('roulette');
  const language = useLanguage();
  const { userId, createId, createRecord, updateRecord } = useAccount();
  const showToast = useShowToast();
  const confirmDiscard = useConfirmDiscard();
  // One id for every attempt, so a retry after the second write fails creates no second wish.
  const [id] = useState(createId);
  const { dongCode } = spin;
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(wishAreaFormSchema), defaultValues: { note: '' } });

  const [saveWish, isSaving] = useAsyncAction(async ({ note }) => {
    await createRecord('places', buildWishAreaFields({ id, dongCode, note, userId, language }));
    await updateRecord('spins', spin.id, { saved: true });
    showToast({ message: t('save.done'), icon: 'bookmark' });
    onClose();
  });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('save.title')}
      onClose={requestClose}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={isSaving}
          onPress={handleSubmit(saveWish)}
        />
      }
    >
      <ListRow
        leading={<AreaTile areaCode={dongCode} size={52} />}
        title={formatAreaName(dongCode, language)}
        subtitle={formatAreaParents(dongCode, language)}
      />
      <TextField
        control={control}
        name="note"
        label={t('save.note')}
        placeholder={t('save.notePlaceholder')}
        multiline
      />
    </Sheet>
  );
}
