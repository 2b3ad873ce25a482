// The mailbox rule: which addresses reach the same person.
import { domainToASCII, domainToUnicode } from 'node:url';
import { readEmail } from '@left-leaning-dating/rules';

const GMAIL = 'gmail.com';

/** Domains that one provider delivers to the same mailboxes. The first stands for the rest. */
const PROVIDERS = [
  [GMAIL, 'googlemail.com'],
  ['icloud.com', 'me.com', 'mac.com'],
  ['proton.me', 'protonmail.com', 'protonmail.ch', 'pm.me'],
  ['yandex.ru', 'ya.ru', 'yandex.com', 'yandex.by', 'yandex.kz', 'yandex.ua'],
];

const domainsLike = (domain) => PROVIDERS.find((domains) => domains.includes(domain)) ?? [domain];

function partsOf(address) {
  const at = address.lastIndexOf('@');
  return { name: address.slice(0, at), domain: address.slice(at + 1) };
}

const untagged = (name) => name.replace(/(?<=.)\+.*/, '');

/** The one spelling that stands for every address of this mailbox. It is for hashing, not for mail. */
export function mailboxOf(email) {
  const { name, domain: typed } = partsOf(readEmail(email.normalize('NFKC')));
  const [domain] = domainsLike(domainToASCII(typed) || typed);
  return `${domain === GMAIL ? untagged(name).replaceAll('.', '') : untagged(name)}@${domain}`;
}

const withOneDot = (name) =>
  Array.from(
    { length: name.length - 1 },
    (_, at) => `${name.slice(0, at + 1)}.${name.slice(at + 1)}`,
  );

/** The other spellings of its mailbox that someone who gives this address is likely to have used. */
export function likelySpellings(email) {
  const mailbox = mailboxOf(email);
  const [given, plain] = [partsOf(email), partsOf(mailbox)];
  const names = [given.name, untagged(given.name), plain.name];
  if (plain.domain === GMAIL) names.push(...withOneDot(plain.name));
  const domains = [given.domain, domainToUnicode(plain.domain), ...domainsLike(plain.domain)];
  const spellings = names
    .flatMap((name) => [name, name.replaceAll("'", '’')])
    .flatMap((name) => domains.map((domain) => `${name}@${domain}`));
  return [...new Set(spellings)].filter((spelling) => spelling !== mailbox);
}
