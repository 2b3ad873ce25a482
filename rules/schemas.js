// What a member may type, declared once for the app's forms and the server's routes.
import * as z from 'zod/mini';
import { OPEN_FILTERS } from './filters.js';
import { isUnclearHeight, readHeight } from './height.js';
import { phrase } from './languages/phrase.js';
import { DAILY_LIMITS, LIMITS } from './limits.js';
import { REPORT_CONTEXTS, REPORT_REASONS } from './moderation.js';
import { oneLine, tidyText } from './text.js';
import { readCode, readEmail, textLength } from './typing.js';
import { CAUSES, GENDERS, INTENTIONS, LIFESTYLE, PROMPTS } from './vocabulary.js';

/** Free text, trimmed. `missing` is the message for an empty value; without it, empty is fine. */
const text = ({ max, missing, tidy = (typed) => typed }) =>
  z.string(missing).check(
    z.overwrite((typed) => tidyText(tidy(typed))),
    z.refine((value) => !missing || value !== '', missing),
    z.refine((value) => textLength(value) <= max, phrase('fields.tooLong', { max })),
  );

const wholeNumber = (min, max, message) =>
  z.int(message).check(z.gte(min, message), z.lte(max, message));

const setOf = (item) => z.array(item).check(z.overwrite((items) => [...new Set(items)]));

const EMAIL_MESSAGE = 'fields.email';
// One mailbox only: nothing that a mail header would read as a list, a comment or a quoted name.
const EMAIL = /^[^\s\p{C}@,;:<>()[\]"\\]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
export const email = z
  .string(EMAIL_MESSAGE)
  .check(
    z.overwrite(readEmail),
    z.maxLength(254, { error: EMAIL_MESSAGE, abort: true }),
    z.regex(EMAIL, EMAIL_MESSAGE),
  );

const CODE_MESSAGE = phrase('fields.code', { digits: LIMITS.codeDigits });
export const code = z
  .string(CODE_MESSAGE)
  .check(z.overwrite(readCode), z.regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), CODE_MESSAGE));

const HEIGHT_MESSAGE = phrase('fields.height', { min: LIMITS.heightMin, max: LIMITS.heightMax });
const centimetres = wholeNumber(LIMITS.heightMin, LIMITS.heightMax, HEIGHT_MESSAGE);
const typedHeight = z.pipe(
  z.pipe(
    z
      .union([z.number(), z.string()], HEIGHT_MESSAGE)
      .check(z.refine((typed) => !isUnclearHeight(String(typed)), 'profile.height.unclear')),
    // A bare number from a program is never feet.
    z.transform((typed) => readHeight(typeof typed === 'number' ? `${typed} cm` : typed)),
  ),
  centimetres,
);

const gender = z.enum(GENDERS, 'fields.gender');
const state = z
  .string('fields.state')
  .check(z.trim(), z.toUpperCase(), z.regex(/^[A-Z]{2}$/, 'fields.state'));
const intentions = setOf(z.enum(Object.values(INTENTIONS).flat(), 'fields.intentions'));
const lifestyle = setOf(z.enum(LIFESTYLE, 'fields.lifestyle'));

const causes = setOf(z.enum(CAUSES, 'fields.causes')).check(
  z.maxLength(LIMITS.causes, phrase('fields.tooManyCauses', { max: LIMITS.causes })),
);
const answers = z
  .array(
    z.object({
      prompt: z.enum(PROMPTS, 'fields.prompts'),
      text: text({ max: LIMITS.answer, missing: 'fields.answer' }),
    }),
  )
  .check(
    z.maxLength(LIMITS.answers, phrase('fields.tooManyAnswers', { max: LIMITS.answers })),
    z.refine(
      (all) => new Set(all.map(({ prompt }) => prompt)).size === all.length,
      'fields.answerOnce',
    ),
  );

export const profileFields = {
  displayName: text({ max: LIMITS.nameMax, missing: 'fields.name', tidy: oneLine }).check(
    z.refine(
      (name) => textLength(name) >= LIMITS.nameMin,
      phrase('fields.tooShort', { min: LIMITS.nameMin }),
    ),
  ),
  gender,
  genderLabel: z.nullish(text({ max: LIMITS.genderLabel, tidy: oneLine })),
  pronouns: z.nullish(text({ max: LIMITS.pronouns, tidy: oneLine })),
  bio: text({ max: LIMITS.bio }),
  causes: z.optional(causes),
  answers: z.optional(answers),
  heightCm: typedHeight,
  intentions,
  lifestyle,
  state,
  modes: z
    .object({ dating: z.boolean(), friendship: z.boolean() })
    .check(z.refine((on) => on.dating || on.friendship, 'fields.modes')),
};

export const profileForm = z.object(profileFields);

export const dailyLimit = z.literal(DAILY_LIMITS, 'fields.dailyLimit');

const age = wholeNumber(
  LIMITS.ageMin,
  LIMITS.ageFilterMax,
  phrase('fields.age', { min: LIMITS.ageMin, max: LIMITS.ageFilterMax }),
);

const filterFields = {
  genders: setOf(gender),
  ageMin: age,
  ageMax: age,
  heightMin: z.nullable(centimetres),
  heightMax: z.nullable(centimetres),
  distanceKm: z.nullable(
    z.number('filters.errors.distance').check(z.positive('filters.errors.distance')),
  ),
  states: setOf(state),
  intentions,
  lifestyle,
};

const inOrder = (low, high, error) =>
  z.refine((set) => set[low] === null || set[high] === null || set[low] <= set[high], {
    path: [high],
    error,
  });

export const filtersForm = z
  .object(
    Object.fromEntries(
      Object.entries(filterFields).map(([name, field]) => [
        name,
        z._default(field, OPEN_FILTERS[name]),
      ]),
    ),
  )
  .check(
    inOrder('ageMin', 'ageMax', 'fields.ageOrder'),
    inOrder('heightMin', 'heightMax', 'fields.heightOrder'),
  );

export const messageText = text({ max: LIMITS.message, missing: 'fields.message' });

export const note = z._default(text({ max: LIMITS.note }), '');

export const reportFields = {
  context: z.enum(REPORT_CONTEXTS),
  reason: z.enum(REPORT_REASONS, 'fields.reason'),
  note,
};

export const reportForm = z.object(reportFields);

export const appealForm = z.object({
  text: text({ max: LIMITS.note, missing: 'fields.appeal' }),
});

export const ideaForm = z.object({
  title: text({ max: LIMITS.ideaTitle, missing: 'fields.ideaTitle', tidy: oneLine }),
  text: z._default(text({ max: LIMITS.ideaText }), ''),
});

/** A screen asks for `word` in its reader's language. The server is always sent DELETE. */
export function deletionFormFor(word) {
  const message = phrase('fields.confirmWord', { word });
  const typed = z.string(message).check(
    z.trim(),
    z.refine((text) => [word, 'DELETE'].includes(text), message),
    z.overwrite(() => 'DELETE'),
  );
  return z.object({ confirm: typed });
}

export const deletionForm = deletionFormFor('DELETE');

export const hiddenFromForm = z.object({
  email,
  label: z.nullish(text({ max: LIMITS.hiddenFromLabel, tidy: oneLine })),
});
