import { useTranslation } from 'react-i18next';
import { useToday } from '../contexts/TodayContext.js';
import { findPeriodUnit, getSeason, isInPeriod } from '../domain/missions/periods.js';
import { findMissionTemplate } from '../domain/missions/templates.js';
import { countDaysBetween, parseCalendarDate, toCalendarDate } from '../utils/calendarDate.js';
import { preventLineBreaks } from '../utils/text.js';
import { useFormatDate } from './useFormatDate.js';

/** Returns the functions that describe an evaluated mission in the user's language. */
export function useMissionLabels() {
  const { t } = useTranslation('missions');
  const today = useToday();
  const formatDate = useFormatDate();

  /** "2 new dongs", or the title that the couple wrote. */
  function formatGoal({ templateId, target, title }) {
    const template = findMissionTemplate(templateId);
    return template ? t(`goals.${template.goal}`, { count: target }) : title;
  }

  /** "2 new dongs this month", which becomes "2 new dongs in January 2026" after that month. */
  function formatTitle(mission) {
    const goal = formatGoal(mission);
    const unit = findMissionTemplate(mission.templateId) && findPeriodUnit(mission);
    if (!unit) {
      return goal;
    }
    const { periodStart } = mission;
    return t(`${isInPeriod(today, mission) ? 'currentTitles' : 'datedTitles'}.${unit}`, {
      goal,
      day: formatDate(periodStart),
      month: formatDate(periodStart, 'month'),
      season: t(`seasons.${getSeason(periodStart)}`),
      year: parseCalendarDate(periodStart).getFullYear(),
    });
  }

  function formatPeriod({ periodStart, periodEnd }) {
    const [start, end] = [periodStart, periodEnd].map((date) =>
      preventLineBreaks(formatDate(date, 'full')),
    );
    return t('period', { start, end });
  }

  /** "22 days left", "Completed Jan 9, 2026" and so on. */
  function formatStatus({ state, completedAt, periodStart, periodEnd }) {
    if (state === 'completed') {
      return t('status.completed', { date: formatDate(toCalendarDate(completedAt), 'full') });
    }
    if (state === 'expired') {
      return t('status.expired', { date: formatDate(periodEnd) });
    }
    if (today < periodStart) {
      return t('status.upcoming', { date: formatDate(periodStart) });
    }
    return today === periodEnd
      ? t('status.lastDay')
      : t('status.daysLeft', { count: countDaysBetween(today, periodEnd) });
  }

  return { formatGoal, formatTitle, formatPeriod, formatStatus };
}
