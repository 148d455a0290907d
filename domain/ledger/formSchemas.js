import { z } from 'zod';
import { MAX_EXPENSE_KRW } from '../../constants/limits.js';
import { formatKrw, parseAmountKrw } from '../../utils/currency.js';
import { expenseFields } from '../recordSchemas.js';

/** Returns a schema that reads typed text as an integer from `minimumKrw` to `maximumKrw`. */
function createAmountSchema(minimumKrw, maximumKrw) {
  const rangeKey = minimumKrw === 0 ? 'shareRange' : 'amountRange';
  const rangeMessage = `ledger:validation.${rangeKey}|${formatKrw(maximumKrw)}`;
  return z
    .string()
    .trim()
    .min(1, 'ledger:validation.amountRequired')
    .transform(parseAmountKrw)
    .pipe(
      z
        .int('ledger:validation.wholeWon')
        .min(minimumKrw, rangeMessage)
        .max(maximumKrw, rangeMessage),
    );
}

/** The share is validated last, because its range depends on the amount. */
function parseCustomShare(values, context) {
  if (values.splitType !== 'custom') {
    return { ...values, customShareOfPayer: null };
  }
  const { data, error } = createAmountSchema(0, values.amountKrw).safeParse(
    values.customShareOfPayer,
  );
  if (error) {
    const [{ message }] = error.issues;
    context.addIssue({ code: 'custom', path: ['customShareOfPayer'], message });
  }
  return { ...values, customShareOfPayer: data };
}

const splitFields = {
  amountKrw: createAmountSchema(1, MAX_EXPENSE_KRW),
  splitType: expenseFields.splitType,
  customShareOfPayer: z.string(),
};

/** The part of expenseFormSchema that decides who owes what. */
export const splitSchema = z.object(splitFields).transform(parseCustomShare);

/** `amountKrw` and `customShareOfPayer` are text in the input and integers in the output. */
export const expenseFormSchema = z
  .object({
    ...splitFields,
    paidBy: expenseFields.paidBy,
    placeId: expenseFields.placeId,
    date: expenseFields.date,
    memo: expenseFields.memo,
  })
  .transform(parseCustomShare);

export function createSettlementFormSchema(balanceKrw) {
  return z.object({ amountKrw: createAmountSchema(1, balanceKrw) });
}
