import { debounce } from 'es-toolkit/function';
import { buildCompletion, evaluateMission } from '../domain/missions.js';
import { selectClaims, selectRecords } from './account/selectors.js';

// Places and missions download separately. The delay lets the partner's edit or deletion of a
// mission arrive before their visits complete its stale copy, which could not be undone. It also
// puts the mission's celebration behind the claim celebration of the same save.
export const COMPLETION_DELAY_MS = 1000;

const WATCHED_COLLECTIONS = ['places', 'missions'];

function listUnstoredCompletions(state) {
  const inputs = { places: selectRecords(state, 'places'), claims: selectClaims(state) };
  return selectRecords(state, 'missions')
    .filter((mission) => mission.state !== 'completed')
    .map((mission) => ({ ...mission, ...evaluateMission(mission, inputs) }))
    .filter((mission) => mission.state === 'completed');
}

/**
 * Stores the completion of each mission that reaches its target, until the returned function is
 * called. It writes nothing else and never writes a completed mission, so two phones cannot loop.
 */
export function startMissionCompletion({ store, updateRecord }, reportError) {
  const scheduleCompletions = debounce(() => {
    for (const mission of listUnstoredCompletions(store.getState())) {
      const changes = buildCompletion(mission, mission.completedAt);
      updateRecord('missions', mission.id, changes).catch(reportError);
    }
  }, COMPLETION_DELAY_MS);

  const unsubscribe = store.subscribe((state, previousState) => {
    const hasChanged = (collection) =>
      selectRecords(state, collection) !== selectRecords(previousState, collection);
    if (WATCHED_COLLECTIONS.some(hasChanged)) {
      scheduleCompletions();
    }
  });
  scheduleCompletions();

  return () => {
    unsubscribe();
    scheduleCompletions.cancel();
  };
}
