import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@left-leaning-dating/rules';
import { readCatalogue } from '@left-leaning-dating/rules/catalogues';
import { translatorFor } from '../backend/app/languages.js';
import { PAGE_NAMES, renderPage } from './index.js';

const NAMED = { name: 'Rose & <b>Bread</b>', contact: 'hello@example.org' };
const UNNAMED = { name: null, contact: null };

const site = (language, operator) =>
  PAGE_NAMES.map((name) =>
    renderPage(name, { t: translatorFor(language), language, chosen: false, operator }),
  ).join('\n');

const textsIn = (section) =>
  Object.values(section).flatMap((value) => (typeof value === 'string' ? value : textsIn(value)));

test("every sentence of the site's catalogue is on some page, and no key or mark is", async (t) => {
  const complaints = t.mock.method(console, 'error');
  for (const language of LANGUAGES) {
    const pages = site(language, NAMED) + site(language, UNNAMED);
    const pieces = textsIn((await readCatalogue(language)).site).flatMap((text) =>
      text.split(/\{\{.*?\}\}|<.*?>/),
    );
    assert.deepEqual(
      pieces.filter((piece) => !pages.includes(piece)),
      [],
    );
    const shown = pages.replace(/<script.*?<\/script>/g, '');
    assert.doesNotMatch(shown, /\{\{|undefined|\bnull\b|<(contact|privacy|keeping|email)\b/);
  }
  assert.equal(complaints.mock.callCount(), 0);
});

test("the operator's name is text, and a contact is a link only to mail or the web", () => {
  assert.match(site('en', NAMED), /Rose &amp; &lt;b&gt;Bread/);
  assert.match(site('en', NAMED), /href="mailto:hello@example.org"/);
  const linked = (contact) => /Write to <a href="([^"]*)"/.exec(site('en', { contact }))?.[1];
  assert.equal(linked('https://example.org/a"b'), 'https://example.org/a%22b');
  assert.equal(linked('javascript:alert(1)'), undefined);
});

test('with no contact, no page says to write, and the policies say that there is no address', () => {
  assert.doesNotMatch(site('en', UNNAMED), /write to/i);
  assert.match(site('en', UNNAMED), /No contact address has been published/);
});
