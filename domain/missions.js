import { clamp } from 'es-toolkit/math';
import { compareStrings } from '../utils/text.js';
import { computeClaims } from './claims.js';
import { isInPeriod } from './missions/periods.js';
import { compareVisits, isVisit } from './visits.js';

const AREA_FIELDS_BY_TYPE = { newDongs: 'dongCode', newRegions: 'regionCode' };

function filterCountedVisits(mission, { places, claims }) {
  if (mission.type === 'custom') {
    return [];
  }
  const visits = places.filter((place) => isVisit(place) && isInPeriod(place.visitedAt, mission));
  if (mission.type === 'visits') {
    return visits;
  }
  if (mission.type === 'wishCompleted') {
    return visits.filter((visit) => visit.wasWish);
  }
  const areaField = AREA_FIELDS_BY_TYPE[mission.type];
  const claimsByCode = claims ?? computeClaims(places);
  return visits.filter((visit) => claimsByCode.get(visit[areaField])?.firstPlaceId === visit.id);
}

/** Lists the visits that count toward `mission`, oldest first and at most `mission.target`. */
export function listCountedVisits(mission, { places, claims }) {
  return filterCountedVisits(mission, { places, claims })
    .sort(compareVisits)
    .slice(0, mission.target);
}

/** Uses the time of the save that reached the target, so both phones compute the same value. */
function computeCompletedAt(mission, countedVisits) {
  const saveTimesMs = countedVisits
    .map((visit) => visit.updatedAt)
    .sort((first, second) => first - second);
  return Math.max(mission.updatedAt, ...saveTimesMs.slice(0, mission.target));
}

/**
 * Returns the `{ progress, state, completedAt }` of `mission` on `today`. A stored completion is
 * final. `claims` is optional: the result of computeClaims(places), if the caller has it.
 */
export function evaluateMission(mission, { places, claims, today }) {
  const { type, target, periodEnd } = mission;
  if (mission.state === 'completed') {
    // A merged offline edit can raise the target of a mission that is already completed.
    const progress = Math.max(mission.progress, target);
    return { progress, state: 'completed', completedAt: mission.completedAt };
  }

  const visits = filterCountedVisits(mission, { places, claims });
  const progress = type === 'custom' ? mission.progress : visits.length;
  if (progress >= target) {
    return { progress, state: 'completed', completedAt: computeCompletedAt(mission, visits) };
  }
  return { progress, state: today > periodEnd ? 'expired' : 'active', completedAt: null };
}

/** Returns the changes that store the completion of `mission`. */
export function buildCompletion(mission, completedAt) {
  return { state: 'completed', progress: mission.target, completedAt };
}

/** Returns whether the couple can change the counter of an evaluated mission on `today`. */
export function hasOpenCounter(mission, today) {
  return mission.type === 'custom' && mission.state === 'active' && isInPeriod(today, mission);
}

/** Returns the changes that add `step` to the counter of a `custom` mission. */
export function buildCounterChanges(mission, { step, nowMs }) {
  if (mission.state === 'completed') {
    return {};
  }
  const progress = clamp(mission.progress + step, 0, mission.target);
  return progress === mission.target ? buildCompletion(mission, nowMs) : { progress };
}

/** Returns the fields of a new mission. */
export function buildMissionFields({ title, templateId, type, target, periodStart, periodEnd }) {
  const definition = { title, templateId, type, target, periodStart, periodEnd };
  return { ...definition, progress: 0, state: 'active', completedAt: null };
}

function compareDeadlines(first, second) {
  return compareStrings(first.periodEnd, second.periodEnd) || first.createdAt - second.createdAt;
}

/** Groups evaluated missions by state: `active` by nearest deadline, the others newest first. */
export function groupMissionsByState(missions) {
  const filterByState = (state) => missions.filter((mission) => mission.state === state);
  return {
    active: filterByState('active').sort(compareDeadlines),
    completed: filterByState('completed').sort(
      (first, second) => second.completedAt - first.completedAt,
    ),
    expired: filterByState('expired').sort(compareDeadlines).reverse(),
  };
}

/** Returns the evaluated `missions` that the latest save of `visit` advanced or completed. */
export function listAdvancedMissions(missions, { visit, claims }) {
  return missions.filter(
    (mission) =>
      (mission.state === 'active' || mission.completedAt >= visit.updatedAt) &&
      filterCountedVisits(mission, { places: [visit], claims }).length > 0,
  );
}

/** Returns whether `mission` is expired, and no attempt at its goal in `missions` ends later. */
export function canRetryMission(mission, missions) {
  const getGoalKey = ({ templateId, title }) => templateId ?? title;
  const isLaterAttempt = (other) =>
    other.periodEnd > mission.periodEnd && getGoalKey(other) === getGoalKey(mission);
  return mission.state === 'expired' && !missions.some(isLaterAttempt);
}
