import { postOpeningEndpoint } from '@carrel/common/api/openings';
import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import type { GoalId } from '@carrel/common/goals';
import { isValidDeadline } from '@carrel/common/rules/openings';
import { normalizeDigits } from '@carrel/common/text';
import { z } from 'zod';

const DEFAULT_DURATION_MS = 14 * DAY_MS;
const { seatCount, questions } = postOpeningEndpoint.request.shape;

function getEndOfLocalDay(date: Date): Date {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate(), 23, 59, 59);
}

/** Converts the form's values into the request, with the request's own rules. */
export const openingFormSchema = postOpeningEndpoint.request.extend({
  seatCount: z
    .string()
    .transform((text) => Number(normalizeDigits(text)))
    .pipe(seatCount),
  deadline: z
    .date()
    .transform(getEndOfLocalDay)
    .refine((deadline) => isValidDeadline(deadline, new Date()), 'deadline')
    .transform((deadline) => deadline.getTime()),
  // useFieldArray requires objects as items.
  questions: z.array(z.object({ text: questions.element }).transform(({ text }) => text)),
});

export type OpeningFormValues = z.input<typeof openingFormSchema>;

export function getDefaultFormValues(goals: GoalId[]): OpeningFormValues {
  const deadline = addMilliseconds(new Date(), DEFAULT_DURATION_MS);
  return { title: '', description: '', goals, seatCount: '1', deadline, questions: [] };
}
