import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm.js';

/** Returns `confirmDiscard`, which resolves with whether the user gives up their unsaved input. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return function confirmDiscard() {
    return confirm({
      icon: 'create',
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  };
}

/** Asks before leaving a form while `isDirty`. Returns `closeForm`, which leaves without asking. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isClosingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isClosingRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function closeForm() {
    isClosingRef.current = true;
    navigation.goBack();
  };
}
