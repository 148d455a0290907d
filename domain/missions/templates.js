import { buildMissionFields } from '../missions.js';
import { getCalendarPeriod, isInPeriod } from './periods.js';

/** Missions store a template's `id`, so ids never change. `goal` names its text and its icon. */
export const MISSION_TEMPLATES = [
  { id: 'dongsMonth', goal: 'newDongs', type: 'newDongs', target: 2, unit: 'month' },
  { id: 'visitsMonth', goal: 'visits', type: 'visits', target: 4, unit: 'month' },
  { id: 'regionSeason', goal: 'newRegions', type: 'newRegions', target: 1, unit: 'season' },
  { id: 'wishesMonth', goal: 'wishCompleted', type: 'wishCompleted', target: 3, unit: 'month' },
  { id: 'dongsYear', goal: 'newDongs', type: 'newDongs', target: 20, unit: 'year' },
  { id: 'cookingMonth', goal: 'cooking', type: 'custom', target: 2, unit: 'month' },
  { id: 'walksWeek', goal: 'walks', type: 'custom', target: 3, unit: 'week' },
  { id: 'dongWeek', goal: 'newDongs', type: 'newDongs', target: 1, unit: 'week' },
  { id: 'visitsSeason', goal: 'visits', type: 'visits', target: 20, unit: 'season' },
  { id: 'regionsYear', goal: 'newRegions', type: 'newRegions', target: 3, unit: 'year' },
];

/** Returns undefined for a null `templateId`, and for one that only a newer app version has. */
export function findMissionTemplate(templateId) {
  return MISSION_TEMPLATES.find((template) => template.id === templateId);
}

/** Lists the templates that none of `missions` uses on `today`. */
export function listAvailableTemplates(missions, today) {
  const usedIds = missions
    .filter((mission) => isInPeriod(today, mission))
    .map((mission) => mission.templateId);
  return MISSION_TEMPLATES.filter((template) => !usedIds.includes(template.id));
}

/** Returns the fields of the mission that `template` yields on `today`, except its title. */
export function buildTemplateMission({ id, type, target, unit }, today) {
  return buildMissionFields({ templateId: id, type, target, ...getCalendarPeriod(unit, today) });
}
