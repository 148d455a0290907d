import { pick, pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import { MAX_MISSION_TARGET } from '../../constants/limits.js';
import { missionFields } from '../recordSchemas.js';
import { getCalendarPeriod, isSamePeriod } from './periods.js';

const DEFAULT_TARGET = 3;
const PERIOD_FIELDS = ['periodStart', 'periodEnd'];
const FORM_FIELDS = ['title', 'templateId', 'type', 'target', ...PERIOD_FIELDS];

/** Returns the target in `text`, or null unless it is an integer from 1 to MAX_MISSION_TARGET. */
export function parseTarget(text) {
  const digits = text.trim();
  const target = /^[0-9０-９]+$/.test(digits) ? Number(digits.normalize('NFKC')) : null;
  return missionFields.target.safeParse(target).data ?? null;
}

/** Returns the schema of the form that edits `mission`, or adds one when it is null. */
export function createMissionFormSchema(mission, today) {
  return (
    z
      .object({
        ...pick(missionFields, FORM_FIELDS),
        target: z
          .string()
          .transform(parseTarget)
          .refine((target) => target !== null, `missions:validation.target|${MAX_MISSION_TARGET}`),
      })
      .refine(({ periodStart, periodEnd }) => periodStart <= periodEnd, {
        path: ['periodEnd'],
        message: 'missions:validation.periodOrder',
      })
      // A counter closes with its period, whereas a visit can still be logged for a past date.
      .refine(
        ({ type, periodEnd }) =>
          type !== 'custom' || periodEnd >= today || periodEnd === mission?.periodEnd,
        {
          path: ['periodEnd'],
          message: 'missions:validation.periodOver',
        },
      )
  );
}

/** Returns the form's initial values for `mission`, or for a new one when it is null. */
export function buildMissionFormValues(mission, today) {
  const definition = mission ?? {
    title: '',
    templateId: null,
    type: 'custom',
    target: DEFAULT_TARGET,
    ...getCalendarPeriod('month', today),
  };
  return { ...pick(definition, FORM_FIELDS), target: String(definition.target) };
}

/**
 * Returns the submitted `values` that differ from `mission`. The period changes as a whole, because
 * one end of it could fall on the wrong side of an end that the partner moved meanwhile.
 */
export function pickMissionChanges(mission, values) {
  return pickBy(values, (value, field) =>
    PERIOD_FIELDS.includes(field) ? !isSamePeriod(mission, values) : value !== mission[field],
  );
}
