// The pages hold only the catalogue's words and the operator's settings. What members wrote is
// put in by the browser, as text.

/** Joins lists, and leaves out what is false or missing. */
export const html = (parts, ...values) =>
  String.raw({ raw: parts }, ...values.map((value) => [value || ''].flat().join('')));

/** i18next's options for a whole section, as it is written. */
export const RAW = { returnObjects: true, skipInterpolation: true };

function contactLink(contact) {
  const href = /^[^\s@/]+@[^\s@]+$/.test(contact) ? `mailto:${contact}` : contact;
  return /^(mailto|https?):\S+$/.test(href) ? encodeURI(href).replaceAll('%25', '%') : null;
}

/**
 * What a page is written with. `say(key, values)` gives HTML: the values are escaped, and a mark in
 * the catalogue, like `<privacy>…</privacy>`, becomes its link. `chosen` is whether the reader
 * named the language, which the links then carry on.
 */
export function pageTools({ t, language, chosen, operator }) {
  const link = (page, part = '') => `${page}.html${chosen ? `?lang=${language}` : ''}${part}`;
  const targets = {
    privacy: link('privacy'),
    keeping: link('privacy', '#keeping'),
    deletion: link('delete-account'),
    safety: link('child-safety'),
    contact: contactLink(operator.contact),
  };
  const marks = new RegExp(`<(${Object.keys(targets).join('|')})>(.*?)</\\1>`, 'g');
  const marked = (text) =>
    text
      .replaceAll('"', '&quot;')
      .replace(marks, (_, name, words) =>
        targets[name] ? `<a href="${targets[name]}">${words}</a>` : words,
      );

  const known = {
    operator: operator.name ?? t('site.frame.unnamedOperator'),
    contact: operator.contact,
    deleted: t('names.deleted'),
    pastMatch: t('names.pastMatch'),
    interpolation: { escapeValue: true },
  };
  const say = (key, values) => marked(t(key, { ...known, ...values }));

  /** Each entry of a section, in the catalogue's order, as `draw(key)` gives it. */
  const each = (section, draw) =>
    Object.keys(t(section, RAW)).map((name) => draw(`${section}.${name}`));

  return {
    t,
    language,
    operator,
    link,
    say,
    each,
    /** A sentence that sends the reader to the operator, if there is an address to give. */
    ifContact: (key) => (operator.contact ? say(key) : ''),
    bullets: (section) => `<ul>${each(section, (key) => `<li>${say(key)}</li>`).join('')}</ul>`,
    paragraphs: (section) => each(section, (key) => `<p>${say(key)}</p>`),
    terms: (section) =>
      `<dl>${each(section, (key) => `<dt>${say(`${key}.term`)}</dt><dd>${say(`${key}.text`)}</dd>`).join('')}</dl>`,
  };
}
