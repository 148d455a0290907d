import { Mutex } from 'es-toolkit/promise';

/** Returns a function that runs async tasks one at a time, in the order of its calls. */
export function createTaskQueue() {
  const mutex = new Mutex();
  return async function enqueueTask(task) {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
