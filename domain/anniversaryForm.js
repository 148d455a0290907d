import { z } from 'zod';
import { anniversaryFields } from './recordSchemas.js';

export const DEFAULT_REMIND_DAYS_BEFORE = 1;

export const anniversaryFormSchema = z.object(anniversaryFields);

/** Returns the form values of `anniversary`, or those of a new one when it is null. */
export function getAnniversaryFormValues(anniversary) {
  return anniversary
    ? anniversaryFormSchema.parse(anniversary)
    : { title: '', date: null, repeatsYearly: true, remindDaysBefore: DEFAULT_REMIND_DAYS_BEFORE };
}
