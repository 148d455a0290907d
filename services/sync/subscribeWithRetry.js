import { createTaskQueue } from '../../utils/taskQueue.js';
import { computeRetryDelayMs } from './backoff.js';

/**
 * Keeps a listener alive, since Firestore ends one at its first error. `subscribe` receives
 * `{ process, fail }` and returns its unsubscribe function. `process(task)` runs `task(isActive)` in
 * order. After `fail(error)` or a rejected task, that subscription's later tasks are dropped,
 * `onError` is called and a new subscription starts. Returns a function that stops listening.
 */
export function subscribeWithRetry(subscribe, onError) {
  const enqueueTask = createTaskQueue();
  let failureCount = 0;
  let retryTimer = null;
  let endSubscription;

  function startSubscription() {
    let isActive = true;

    function fail(error) {
      if (isActive) {
        endSubscription();
        retryTimer = setTimeout(startSubscription, computeRetryDelayMs(failureCount));
        failureCount += 1;
        onError(error);
      }
    }

    function process(task) {
      enqueueTask(async () => {
        if (isActive) {
          await task(() => isActive);
          failureCount = 0;
        }
      }).catch(fail);
    }

    const unsubscribe = subscribe({ process, fail });
    endSubscription = () => {
      isActive = false;
      unsubscribe();
    };
  }

  startSubscription();
  return () => {
    clearTimeout(retryTimer);
    endSubscription();
  };
}
