import { LIMITS, MODES, OPEN_FILTERS } from '@left-leaning-dating/rules';
import { SHOWN_NAME } from './fragments.js';

const LISTS = ['intentions', 'lifestyle', 'causes', 'answers'];
const SWITCHES = [...MODES, 'hidden', 'notifications', 'mail'];

function convert(row, convertList, convertSwitch) {
  const converted = { ...row };
  for (const name of LISTS) if (name in row) converted[name] = convertList(row[name]);
  for (const name of SWITCHES) if (name in row) converted[name] = convertSwitch(row[name]);
  return converted;
}

export const toRow = ({ modes, ...fields }) =>
  convert({ ...fields, ...modes }, JSON.stringify, Number);

export function fromRow(row) {
  const { dating, friendship, ...fields } = convert(row, JSON.parse, Boolean);
  return { ...fields, modes: { dating, friendship }, mailAsked: row.mail !== null };
}

export const insert = (db, profile) => db.insert('profiles', toRow(profile));

export const update = (db, userId, changes) => db.update('profiles', { userId }, toRow(changes));

/** Keeps the time, if `name` is a new one. */
export const noteRename = (db, userId, name, now) =>
  db.run`update profiles set renamed_at = ${now} where user_id = ${userId} and display_name <> ${name}`;

export const namesAfter = (db, userId, most) => db.all`
  select user_id, display_name, name_reserved from profiles where user_id > ${userId}
  order by user_id limit ${most}`;

/** Only while the name is still this one. */
export const markName = (db, userId, displayName, nameReserved) =>
  db.update('profiles', { userId, displayName }, { nameReserved });

/** Changes a field only while it still holds `from`. */
export const replace = (db, userId, field, from, to) =>
  db.update('profiles', { userId, [field]: from }, { [field]: to });

/** Swaps the text of one answer while it still reads `from`. Null stands for no answer to the prompt. */
export async function replaceAnswer(db, userId, prompt, from, to) {
  const answers = (await find(db, userId))?.answers;
  if (!answers || (answers.find((answer) => answer.prompt === prompt)?.text ?? null) !== from)
    return false;
  const next = answers.filter((answer) => answer.prompt !== prompt);
  if (to !== null) next.push({ prompt, text: to });
  return next.length <= LIMITS.answers && update(db, userId, { answers: next });
}

export async function find(db, userId) {
  const row = await db.one`
    select p.*, u.birth_date, u.time_zone from profiles p join users u on u.id = p.user_id
    where p.user_id = ${userId}`;
  return row && fromRow(row);
}

/** A profile with its approved media in order, in one query. */
export async function findShown(db, userId) {
  const rows = await db.all`
    select p.*, ${SHOWN_NAME} as shown_name, u.birth_date, u.time_zone,
      m.id as media_id, m.kind, m.seconds
    from profiles p join users u on u.id = p.user_id
    left join media m on m.user_id = p.user_id and m.status = 'approved'
    where p.user_id = ${userId} order by m.position`;
  if (!rows.length) return undefined;
  const media = rows
    .filter((row) => row.mediaId)
    .map(({ mediaId, kind, seconds }) => ({ id: mediaId, kind, seconds }));
  return { ...fromRow(rows[0]), media };
}

export const filtersFrom = (choices) => (choices ? JSON.parse(choices) : OPEN_FILTERS);

export const findFilters = async (db, userId, mode) =>
  filtersFrom(
    (await db.one`select choices from filters where user_id = ${userId} and mode = ${mode}`)
      ?.choices,
  );

export const saveFilters = (db, userId, mode, filters) =>
  db.upsert('filters', { userId, mode }, { choices: JSON.stringify(filters) });
