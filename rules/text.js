// One rule for everything that members write: names, messages, bios, notes and ideas.

// What draws nothing. Unicode counts the blank Braille cell as a symbol, so it is named.
const UNSEEN = '\\p{Default_Ignorable_Code_Point}\\p{Cf}\\u2800';
const LINE_BREAK = '(?:\\r\\n|\\r(?!\\n)|[\\n\\v\\f\\u0085\\u2028\\u2029])';

const INK = new RegExp(`[^\\s\\p{Cc}\\p{M}${UNSEEN}]`, 'u');
const BLANK_LINES = new RegExp(`${LINE_BREAK}(?:[\\t\\p{Zs}${UNSEEN}]*${LINE_BREAK}){2,}`, 'gu');

// Something unseen between two marks does not keep the second off the first.
const MARKS = new RegExp(`[\\p{Mn}\\p{Me}][\\p{Mn}\\p{Me}${UNSEEN}]{3,}`, 'gu');
const UNSEEN_ONE = new RegExp(`[${UNSEEN}]`, 'u');

// Hebrew, Tibetan and Burmese set up to six marks around a letter. Other writing needs three at most.
const SPREAD_MARK = /[\u0591-\u05C7\u0F00-\u109F]/;
const MOST_MARKS = 3;

/** A pile of marks, which would draw over the lines around it, gives way to its first. */
function levelled(run) {
  const marks = [...run].filter((mark) => !UNSEEN_ONE.test(mark));
  const height = marks.reduce((sum, mark) => sum + (SPREAD_MARK.test(mark) ? 0.5 : 1), 0);
  return height > MOST_MARKS ? marks[0] : run;
}

export const hasInk = (text) => INK.test(text);

/** Text as it is drawn: no pile of marks, and a run of blank lines as one. */
export const shownText = (text) => text.replace(MARKS, levelled).replace(BLANK_LINES, '\n\n');

/** Text as it is stored. One that draws nothing is empty. */
export function tidyText(typed) {
  // Neither database can store a NUL or half of a surrogate pair.
  const text = shownText(typed.replace(/\0/g, '').replace(/\p{Cs}/gu, '\uFFFD')).trim();
  return hasInk(text) ? text : '';
}

/** Without line breaks, or marks that turn the direction of the text after it. */
export const oneLine = (text) =>
  text.replace(/[\u202A-\u202E\u2066-\u2069]/g, '').replace(/[\s\u0085]+/g, ' ');
