// Pieces of requests that no form types. What members type is in the shared rules.
import { MODES, phrase } from '@left-leaning-dating/rules';
import { z } from 'zod';
import { isTimeZone } from '../services/common/calendar.js';

/** A malformed id is simply one that does not exist. */
export const id = z
  .string('fields.id')
  .overwrite((given) => (/^[\w-]{1,64}$/.test(given) ? given : '-'));

export const byId = z.object({ id });

export const printable = (name, most) => {
  const error = phrase('fields.printable', { name, max: most });
  return z
    .string(error)
    .max(most, error)
    .regex(/^[^\p{Cc}\p{Cs}]+$/u, error);
};

export const oneOf = (choices) =>
  z.enum(choices, phrase('staffErrors.oneOf', { choices: choices.join(', ') }));

export const clientId = printable('clientId', 100);

export const mode = z.enum(MODES, 'fields.mode');

export const byMode = z.object({ mode });

export const timeZone = z
  .string('fields.timeZone')
  .max(64)
  .refine(isTimeZone, 'fields.unknownTimeZone');

/** The handler is given the place that the cursor holds (cursors.js). */
export const paged = z.object({
  cursor: z
    .string()
    .regex(/^[\w-]{1,300}$/, 'fields.cursor')
    .optional(),
});

export const pagedByMode = paged.extend({ mode });

export const messageWindow = paged
  .extend({ after: id.optional(), before: id.optional() })
  .refine(({ after, before }) => !(after && before), {
    path: ['before'],
    error: 'fields.afterOrBefore',
  });
