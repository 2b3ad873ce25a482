// The page brings the few sentences that its scripts need, from `site.scripts` of the catalogue.
const WORDS = JSON.parse(document.getElementById('words').textContent);

export const language = document.documentElement.lang;

export function say(key, values = {}) {
  const form = values.count === 0 ? 'zero' : new Intl.PluralRules(language).select(values.count);
  const text = WORDS[key] ?? WORDS[`${key}_${form}`] ?? WORDS[`${key}_other`];
  return text.replace(/\{\{(\w+)\}\}/g, (_, name) => values[name]);
}
