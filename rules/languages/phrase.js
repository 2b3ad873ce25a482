// A sentence whose reader is not known yet. It is a string, since zod's messages must be, and so
// it also crosses threads and JSON unchanged.

const PHRASE = /^(\w+(?:\.[\w-]+)+)(\{.*\})?$/s;

/** A catalogue key with its values. A key without values is a phrase as it stands. */
export const phrase = (key, values) => key + JSON.stringify(values);

/** Puts a phrase into the language of `t`. Any other text is already worded, and stays. */
export function wordPhrase(t, text) {
  const [, key, values] = PHRASE.exec(text) ?? [];
  return key ? t(key, values && JSON.parse(values)) : text;
}

/** The same for each of an error's `fields`. */
export const wordFields = (t, fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, text]) => [name, wordPhrase(t, text)]));
