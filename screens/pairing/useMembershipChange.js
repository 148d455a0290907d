import { useState } from 'react';
import { getFailureReason } from '../../api/membershipApi.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

/**
 * Wraps a call to a membership function for a press handler. A refusal or a connection problem
 * becomes `failureReason`; any other error is reported.
 */
export function useMembershipChange(applyChange) {
  const [failureReason, setFailureReason] = useState(null);
  const clearFailure = () => setFailureReason(null);

  const [runChange, isRunning] = useAsyncAction(async (...parameters) => {
    clearFailure();
    try {
      await applyChange(...parameters);
    } catch (error) {
      const reason = getFailureReason(error);
      if (reason === null) {
        throw error;
      }
      setFailureReason(reason);
    }
  }, 'pairing:errors.unexpected');

  return { runChange, isRunning, failureReason, clearFailure };
}
