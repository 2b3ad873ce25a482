// Reads a list of people as it is pasted from a mail's header, an address book, a sheet or a note.
import { LIMITS } from '@left-leaning-dating/rules';
import { email as emailSchema } from '@left-leaning-dating/rules/schemas';
import addresses from 'email-addresses';

// A piece ends at a separator that is not within quotes, or with its `<address>`.
const PIECES = /(?:"[^"]*"|[^,;>])+>?/g;
const INVISIBLE = /\p{Cf}/gu;
const AROUND_ADDRESS = /^(?:mailto:|[<(['"“‘•*-])+|[>)\]'"”’.:]+$/gi;
const AROUND_NAME = /^(?:\d+[.)]|[\s"“'•*-])+|[\s"”':–-]+$/g;

// No header holds a longer one, and the parser is slow on long text that is no address.
const LONGEST_PARSED = 320;

/** `[{name, address}]` of a piece that is not in a header's form, such as `Kim Lee (kim@…)`. */
function looseAddresses(piece) {
  const words = piece.split(/\s+|(?=<)/);
  const found = words.filter((word) => word.includes('@'));
  const name = found.length === 1 ? words.filter((word) => !word.includes('@')).join(' ') : '';
  return found.map((word) => ({ name, address: word.replace(AROUND_ADDRESS, '') }));
}

function addressesIn(piece) {
  const named = piece.endsWith('>') && piece.length <= LONGEST_PARSED;
  const parsed = named && addresses.parseOneAddress({ input: piece, atInDisplayName: true });
  return parsed?.address ? [parsed] : looseAddresses(piece);
}

const tidyName = (name) =>
  name.includes('@')
    ? ''
    : [...name.replace(AROUND_NAME, '')].slice(0, LIMITS.hiddenFromLabel).join('');

/** The address itself is not kept, so someone with no name is listed by a few of its letters. */
function hintAt(email) {
  const [local, domain] = email.split('@').map((part) => [...part]);
  return `${local.slice(0, Math.min(2, local.length - 1)).join('')}…@${domain[0]}…`;
}

/** Each `{text, found}`. Words with no address are the name of the next, as in `Lee, Kim <kim@…>`. */
function entriesIn(line) {
  const entries = [];
  let before = [];
  for (const piece of (line.match(PIECES) ?? []).map((it) => it.trim()).filter(Boolean)) {
    if (!piece.includes('@')) {
      before.push(piece);
      continue;
    }
    const found = addressesIn(piece).map(({ name, address }) => ({
      name: [...before, name].filter(Boolean).join(', '),
      email: emailSchema.safeParse(address).data,
    }));
    entries.push({ text: [...before, piece].join(', '), found });
    before = [];
  }
  const rest = before.join(', ');
  // A sheet's row may have its name last.
  const [only, ...others] = entries.flatMap(({ found }) => found);
  if (rest && only?.email && !only.name && !others.length) only.name = rest;
  else if (rest) entries.push({ text: rest, found: [{}] });
  return entries;
}

/** Gives `people`, each `{email, label}` once, and the `unread` pieces that hold no usable address. */
export function readPastedPeople(text) {
  const entries = text
    .replace(INVISIBLE, '')
    .split(/[\r\n]+/)
    .flatMap(entriesIn);
  const names = new Map();
  for (const { name, email } of entries.flatMap(({ found }) => found)) {
    if (email) names.set(email, names.get(email) || tidyName(name));
  }
  return {
    people: [...names].map(([email, name]) => ({ email, label: name || hintAt(email) })),
    unread: entries
      .filter(({ found }) => found.some(({ email }) => !email))
      .map((entry) => entry.text),
  };
}
