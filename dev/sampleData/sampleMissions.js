import { getCalendarPeriod } from '../../domain/missions/periods.js';
import { buildTemplateMission, findMissionTemplate } from '../../domain/missions/templates.js';
import { buildCompletion, buildMissionFields, evaluateMission } from '../../domain/missions.js';
import { addCalendarDays, parseCalendarDate } from '../../utils/calendarDate.js';
import { buildSampleMetadata } from './sampleMetadata.js';

function buildBuiltInMission(templateId, title, date) {
  return { ...buildTemplateMission(findMissionTemplate(templateId), date), title };
}

function buildManualMission(fields) {
  return { ...buildMissionFields({ templateId: null, type: 'custom' }), ...fields };
}

function buildActiveMissions(today, places) {
  // The sample visits move with `today`, so each target is set just above the month's progress.
  function buildUnfinishedMission(templateId, goalName) {
    const mission = buildBuiltInMission(templateId, goalName, today);
    const { progress } = evaluateMission(mission, { places, today });
    const target = Math.max(mission.target, progress + 1);
    return { ...mission, target, title: `${target} ${goalName}` };
  }

  return [
    buildUnfinishedMission('dongsMonth', 'new dongs'),
    buildUnfinishedMission('visitsMonth', 'dates'),
    buildManualMission({
      title: 'Watch 5 sunsets',
      target: 5,
      progress: 2,
      ...getCalendarPeriod('season', today),
    }),
  ];
}

function buildPastMissions(today) {
  const getDateAgo = (dayCount) => addCalendarDays(today, -dayCount);
  const getPeriodAgo = (startDaysAgo, endDaysAgo) => ({
    periodStart: getDateAgo(startDaysAgo),
    periodEnd: getDateAgo(endDaysAgo),
  });
  const letters = buildManualMission({
    title: 'Write each other a letter',
    target: 2,
    ...getPeriodAgo(120, 91),
  });

  return [
    buildBuiltInMission('regionSeason', 'A new region', getDateAgo(23)),
    buildBuiltInMission('visitsMonth', '4 dates', getDateAgo(70)),
    buildBuiltInMission('dongsMonth', '2 new dongs', getDateAgo(160)),
    buildBuiltInMission('dongWeek', 'A new dong', getDateAgo(186)),
    { ...letters, ...buildCompletion(letters, parseCalendarDate(getDateAgo(105)).getTime()) },
    buildManualMission({ title: 'Hike 3 peaks', target: 3, progress: 1, ...getPeriodAgo(70, 11) }),
  ];
}

/** Returns active, completed and expired missions that agree with `places` on any date. */
export function buildSampleMissions({ today, memberIds }, places) {
  const definitions = [...buildActiveMissions(today, places), ...buildPastMissions(today)];

  return definitions.map((fields, index) => {
    const id = `sample-mission-${index}`;
    const userId = memberIds[index % memberIds.length];
    const mission = { ...buildSampleMetadata({ id, date: fields.periodStart, userId }), ...fields };
    const { state, completedAt } = evaluateMission(mission, { places, today });
    return state === 'completed'
      ? { ...mission, ...buildCompletion(mission, completedAt) }
      : mission;
  });
}
