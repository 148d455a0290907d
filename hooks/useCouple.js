import { useTranslation } from 'react-i18next';
import { useAccount, useAccountState } from '../contexts/SessionContext.js';
import {
  selectCouple,
  selectPartnerId,
  selectProfile,
  selectUser,
} from '../services/account/selectors.js';

/** Returns `{ userId, partnerId, profile, couple }`. `partnerId` is null for a solo user. */
export function useCouple() {
  return {
    userId: useAccount().userId,
    partnerId: useAccountState(selectPartnerId),
    profile: useAccountState(selectProfile),
    couple: useAccountState(selectCouple),
  };
}

/** Returns `{ nickname, memberIndex }` for any user id. A former partner's memberIndex is -1. */
export function useMember(userId) {
  const { t } = useTranslation();
  const memberIndex = useAccountState((state) => selectCouple(state).memberIds.indexOf(userId));
  const nickname = useAccountState((state) => selectUser(state, userId)?.nickname);

  if (memberIndex === -1) {
    return { nickname: t('formerPartner'), memberIndex };
  }
  // The partner's profile arrives shortly after their membership.
  return { nickname: nickname ?? t('partner'), memberIndex };
}
