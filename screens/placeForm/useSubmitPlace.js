import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { buildNextPlaceValues } from '../../domain/places/placeForm.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useClaimCelebration } from '../../hooks/useClaimCelebration.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useClaims } from '../../hooks/useRecords.js';
import { saveNewPlace, savePlaceChanges } from '../../services/places/savePlace.js';

/** Returns the form's two ways to save. If saving fails, both leave the form as it was. */
export function useSubmitPlace(form, { mode, place, venue, onLocationError, onReset }) {
  const { t } = useTranslation('placeForm');
  const account = useAccount();
  const previousClaims = useClaims();
  const celebrateClaim = useClaimCelebration();
  const showToast = useShowToast();
  const closeForm = useDiscardGuard(form.formState.isDirty);
  const isNewPlace = mode === 'add' || mode === 'visitAgain';

  async function saveValues(values, shouldAddAnother) {
    const savedPlace = await (isNewPlace
      ? saveNewPlace(account, values, venue)
      : savePlaceChanges(account, place, values));

    if (shouldAddAnother) {
      form.reset(buildNextPlaceValues(values));
      onReset();
    } else {
      closeForm();
    }
    if (!celebrateClaim({ place: savedPlace, previousClaims, isQuiet: shouldAddAnother })) {
      const outcome = mode === 'edit' ? 'edited' : savedPlace.status;
      showToast({ message: t(`saved.${outcome}`, { name: savedPlace.name }) });
    }
  }

  const [submit, isSaving] = useAsyncAction(({ shouldAddAnother }) =>
    form.handleSubmit(
      (values) => saveValues(values, shouldAddAnother),
      (errors) => errors.location && onLocationError(),
    )(),
  );

  return {
    isSaving,
    onSave: () => submit({ shouldAddAnother: false }),
    onSaveAndAddAnother: () => submit({ shouldAddAnother: true }),
  };
}
