import { wordPhrase } from '@left-leaning-dating/rules';
import { Fragment } from 'react';
import { t } from './current';

export * from './current';
export * from './formats';

/** Words a phrase from the shared rules, such as a schema's message. */
export const word = (text) => wordPhrase(t, text);

/** A failure that the app meets by itself, in the API's shape. It is worded when it is read. */
export const localError = (code, phrase) => ({
  code,
  get message() {
    return word(phrase);
  },
});

/**
 * One sentence with parts that are links or bold. The catalogue marks them as `<terms>…</terms>`,
 * and `parts.terms(text)` draws each.
 */
export function tParts(key, parts, values) {
  const marked = new RegExp(`<(${Object.keys(parts).join('|')})>(.*?)</\\1>`, 's');
  const pieces = t(key, values).split(marked);
  return pieces.map((piece, at) => {
    if (at % 3 === 0) return piece;
    return at % 3 === 1 ? <Fragment key={at}>{parts[piece](pieces[at + 1])}</Fragment> : null;
  });
}
