import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/SessionContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { inviteFormSchema, suggestNickname } from '../../domain/inviteForm.js';
import { useCouple } from '../../hooks/useCouple.js';
import { useMembershipChange } from './useMembershipChange.js';

const CODE_REFUSALS = ['notFound', 'expired', 'used', 'full', 'ownCode'];

/** Holds the Pairing screen's fields and submits them as the action `solo`, `create` or `join`. */
export function usePairingForm(initialMode) {
  const { t } = useTranslation('pairing');
  const { displayName, createCouple, joinCouple } = useAccount();
  const { profile } = useCouple();
  const today = useToday();
  const [latestAction, setLatestAction] = useState(null);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: {
      mode: initialMode,
      nickname: profile?.nickname ?? suggestNickname(displayName) ?? t('defaultNickname'),
      startDate: today,
      code: '',
    },
  });

  const { runChange, isRunning, failureReason, clearFailure } = useMembershipChange(
    (action, { mode, ...request }) => {
      setLatestAction(action);
      return action === 'join'
        ? joinCouple(request)
        : createCouple({ ...request, shouldCreateInvite: action === 'create' });
    },
  );

  function submitAction(action, earlierRecords = null) {
    return handleSubmit((values) => runChange(action, { ...values, earlierRecords }))();
  }

  function changeMode(mode) {
    clearFailure();
    setValue('mode', mode);
  }

  const isChoiceRequired = failureReason === 'choiceRequired';
  const isCodeRefused = CODE_REFUSALS.includes(failureReason);
  return {
    control,
    mode: useWatch({ control, name: 'mode' }),
    changeMode,
    submitAction,
    latestAction,
    runningAction: isRunning ? latestAction : null,
    /** The server's refusal of the code, in the shape of a field error. */
    codeError: isCodeRefused ? { message: `pairing:errors.${failureReason}` } : null,
    failureReason: isChoiceRequired || isCodeRefused ? null : failureReason,
    clearFailure,
    /** True when the server asks what to do with the records of an earlier relationship. */
    isChoiceRequired,
    submitChoice: (earlierRecords) => submitAction(latestAction, earlierRecords),
  };
}
