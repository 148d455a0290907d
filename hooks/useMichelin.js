import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../contexts/LanguageContext.js';
import { useShowToast } from '../contexts/OverlayContext.js';
import { useAccount } from '../contexts/SessionContext.js';
import { groupEntryVenues } from '../domain/michelin/entryVenues.js';
import { buildEntryWish } from '../domain/michelin/entryWishes.js';
import { useAsyncAction, useShowError } from './useAsyncAction.js';
import { useVenues } from './useRecords.js';

/** Returns the result of domain/michelin/entryVenues.js for the couple's places. */
export function useEntryVenues() {
  const venues = useVenues();
  return useMemo(() => groupEntryVenues(venues), [venues]);
}

/** Returns `addEntryWish(entry)`, which saves the wish and offers Undo in a toast. */
export function useAddEntryWish() {
  const { t } = useTranslation('michelin');
  const language = useLanguage();
  const { userId, createRecord, deleteRecord } = useAccount();
  const showToast = useShowToast();
  const showError = useShowError();

  const [addEntryWish] = useAsyncAction(async (entry) => {
    const wish = await createRecord('places', buildEntryWish(entry, { language, userId }));
    const undoAdd = () => deleteRecord('places', wish.id).catch(showError);
    showToast({
      icon: 'bookmark',
      message: t('wish.added', { name: wish.name }),
      action: { label: t('common:actions.undo'), onPress: undoAdd },
    });
  });
  return addEntryWish;
}
