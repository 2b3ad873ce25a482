// What a member may type, declared once for the app's forms and the server's routes.
import * as z from 'zod/mini';
import { OPEN_FILTERS } from './filters.js';
import { DAILY_LIMITS, LIMITS } from './limits.js';
import { readCode, readEmail, readHeight, textLength } from './typing.js';
import {
  CAUSES,
  GENDERS,
  INTENTIONS,
  LIFESTYLE,
  PROMPTS,
  REPORT_CONTEXTS,
  REPORT_REASONS,
} from './vocabulary.js';

// Neither database can store a NUL or half of a surrogate pair.
const storable = (text) => text.replace(/\0/g, '').replace(/\p{Cs}/gu, '\uFFFD');
const hasInk = (text) => /[^\s\p{Cc}\p{Cf}\u115F\u1160\u2800\u3164\uFFA0]/u.test(text);
const oneLine = (text) => text.replace(/[\u202A-\u202E\u2066-\u2069]/g, '').replace(/\s+/g, ' ');

/** Free text, trimmed. `missing` is the message for an empty value; without it, empty is fine. */
const text = ({ max, missing, tidy = (typed) => typed }) =>
  z.string(missing).check(
    z.overwrite((typed) => tidy(storable(typed)).trim()),
    z.refine((value) => !missing || hasInk(value), missing),
    z.refine((value) => textLength(value) <= max, `Use at most ${max} characters.`),
  );

const wholeNumber = (min, max, message) =>
  z.int(message).check(z.gte(min, message), z.lte(max, message));

const setOf = (item) => z.array(item).check(z.overwrite((items) => [...new Set(items)]));

const EMAIL_MESSAGE = 'Enter an email address, like name@example.org.';
// One mailbox only: nothing that a mail header would read as a list, a comment or a quoted name.
const EMAIL = /^[^\s\p{C}@,;:<>()[\]"\\]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
export const email = z
  .string(EMAIL_MESSAGE)
  .check(
    z.overwrite(readEmail),
    z.maxLength(254, { error: EMAIL_MESSAGE, abort: true }),
    z.regex(EMAIL, EMAIL_MESSAGE),
  );

const CODE_MESSAGE = `Enter the ${LIMITS.codeDigits} digits from the email.`;
export const code = z
  .string(CODE_MESSAGE)
  .check(z.overwrite(readCode), z.regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), CODE_MESSAGE));

const HEIGHT_MESSAGE = `Enter a height from ${LIMITS.heightMin} to ${LIMITS.heightMax} cm.`;
const centimetres = wholeNumber(LIMITS.heightMin, LIMITS.heightMax, HEIGHT_MESSAGE);
const typedHeight = z.pipe(
  z.pipe(
    z.union([z.number(), z.string()], HEIGHT_MESSAGE),
    z.transform((typed) => readHeight(String(typed))),
  ),
  centimetres,
);

const gender = z.enum(GENDERS, 'Choose a gender.');
const state = z
  .string('Choose a state.')
  .check(z.trim(), z.toUpperCase(), z.regex(/^[A-Z]{2}$/, 'Choose a state.'));
const intentions = setOf(
  z.enum(Object.values(INTENTIONS).flat(), 'Choose intentions from the list.'),
);
const lifestyle = setOf(z.enum(LIFESTYLE, 'Choose lifestyle tags from the list.'));

const causes = setOf(z.enum(CAUSES, 'Choose causes from the list.')).check(
  z.maxLength(LIMITS.causes, `Choose at most ${LIMITS.causes} causes.`),
);
const answers = z
  .array(
    z.object({
      prompt: z.enum(PROMPTS, 'Choose prompts from the list.'),
      text: text({ max: LIMITS.answer, missing: 'Write an answer, or remove its prompt.' }),
    }),
  )
  .check(
    z.maxLength(LIMITS.answers, `Answer at most ${LIMITS.answers} prompts.`),
    z.refine(
      (all) => new Set(all.map(({ prompt }) => prompt)).size === all.length,
      'Answer each prompt only once.',
    ),
  );

export const profileFields = {
  displayName: text({ max: LIMITS.nameMax, missing: 'Enter your name.', tidy: oneLine }).check(
    z.refine(
      (name) => textLength(name) >= LIMITS.nameMin,
      `Use at least ${LIMITS.nameMin} characters.`,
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
    .check(z.refine((on) => on.dating || on.friendship, 'Turn on dating, friendship or both.')),
};

export const profileForm = z.object(profileFields);

export const dailyLimit = z.literal(DAILY_LIMITS, 'Choose 1, 3 or 5 profiles a day.');

const age = wholeNumber(
  LIMITS.ageMin,
  LIMITS.ageFilterMax,
  `Choose an age from ${LIMITS.ageMin} to ${LIMITS.ageFilterMax}.`,
);

const filterFields = {
  genders: setOf(gender),
  ageMin: age,
  ageMax: age,
  heightMin: z.nullable(centimetres),
  heightMax: z.nullable(centimetres),
  distanceKm: z.nullable(
    wholeNumber(1, LIMITS.distanceMaxKm, `Choose a distance from 1 to ${LIMITS.distanceMaxKm} km.`),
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
    inOrder('ageMin', 'ageMax', 'The oldest age cannot be below the youngest.'),
    inOrder('heightMin', 'heightMax', 'The tallest height cannot be below the shortest.'),
  );

export const messageText = text({ max: LIMITS.message, missing: 'Write a message first.' });

export const note = z._default(text({ max: LIMITS.note }), '');

export const reportFields = {
  context: z.enum(REPORT_CONTEXTS),
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note,
};

export const reportForm = z.object(reportFields);

export const appealForm = z.object({
  text: text({ max: LIMITS.note, missing: 'Tell the moderators why they should look again.' }),
});

export const ideaForm = z.object({
  title: text({ max: LIMITS.ideaTitle, missing: 'Give your idea a title.', tidy: oneLine }),
  text: z._default(text({ max: LIMITS.ideaText }), ''),
});

export const deletionForm = z.object({
  confirm: z
    .string('Type DELETE to confirm.')
    .check(z.trim(), z.regex(/^DELETE$/, 'Type DELETE to confirm.')),
});
