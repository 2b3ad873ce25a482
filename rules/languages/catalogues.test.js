import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { bestLanguage, LANGUAGES } from './index.js';
import { readCatalogue } from './onDisk.js';
import { phrase, wordPhrase } from './phrase.js';
import serverOnly from './serverOnly.json' with { type: 'json' };
import { createTranslator } from './translator.js';

const ROOT = path.join(import.meta.dirname, '../..');
const FILE = /\.(js|json|zip|jpg|webm|m4a)$/;
const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (section, start = '') =>
  Object.entries(section).flatMap(([name, value]) =>
    typeof value === 'string' ? [[start + name, value]] : flatten(value, `${start}${name}.`),
  );

/** Each key with its texts: one, or one for each plural form. */
async function textsOf(language) {
  const texts = new Map();
  for (const [key, text] of flatten(await readCatalogue(language))) {
    const stem = key.replace(PLURAL, '');
    texts.set(stem, { ...texts.get(stem), [PLURAL.exec(key)?.[1] ?? 'only']: text });
  }
  return texts;
}

const sourcesUnder = (...folders) =>
  folders
    .flatMap((folder) =>
      readdirSync(path.join(ROOT, folder), { recursive: true }).map((name) => `${folder}/${name}`),
    )
    .filter((file) => /(?<!\.test)\.js$/.test(file) && !file.startsWith('backend/test/'));
const read = (files) => files.map((file) => readFileSync(path.join(ROOT, file), 'utf8')).join('\n');
const captures = (text, pattern) => [...new Set([...text.matchAll(pattern)].map((it) => it[1]))];

const appCode = read(['mobile/App.js', ...sourcesUnder('mobile/src', 'rules')]);
const code = appCode + read(sourcesUnder('backend', 'website'));
const english = await textsOf('en');
const keys = [...english.keys()];
const under = (name) => (key) => key === name || key.startsWith(`${name}.`);

// A form may leave its count out, as in "a minute".
const slotsOf = (forms) =>
  captures(Object.values(forms).join(), /(\{\{(?!count\b)\w+|<\/?\w+\/?>)/g).sort();

test('every language has the same keys, with the same placeholders and marks', async () => {
  for (const language of LANGUAGES) {
    const texts = await textsOf(language);
    assert.deepEqual([...texts.keys()].sort(), keys.toSorted(), language);
    for (const [key, forms] of texts) {
      const where = `${language}: ${key}`;
      assert.deepEqual(slotsOf(forms), slotsOf(english.get(key)), where);
      const counts = (some) => (some.other ?? some.only).includes('{{count');
      assert.equal(counts(forms), counts(english.get(key)), where);
      assert.ok(
        Object.values(forms).every((text) => text.trim()),
        where,
      );
      if (!forms.only) assert.ok(forms.one && forms.other, `${where} lacks a plural form`);
    }
  }
});

test('every key that the code names is in the catalogue', () => {
  const sections = new Set(keys.map((key) => key.split('.')[0]));
  const called = captures(code, /\b(?:t|tParts|phrase|say)\(\s*'(\w+\.[\w.-]+)'/g);
  // Tables and errors hold bare keys. Models are left out, for their `table.column`.
  const held = captures(
    appCode + read(sourcesUnder('backend/app/routes', 'backend/app/services', 'website')),
    /'(\w+\.[\w.-]*\w)'/g,
  ).filter((name) => sections.has(name.split('.')[0]) && !FILE.test(name));
  assert.deepEqual(
    [...called, ...held].filter((name) => !keys.some(under(name))),
    [],
  );
});

test('every key in the catalogue is named by the code', () => {
  const named = captures(code, /['`](\w+\.[\w.-]+)['`]/g);
  const starts = captures(code, /`(\w+\.[\w.-]*)\$\{/g);
  named.push(...captures(read(sourcesUnder('mobile/plugins')), /\b(permissions\.\w+)/g));
  const used = (key) =>
    named.some((name) => under(name)(key)) || starts.some((start) => key.startsWith(start));
  assert.deepEqual(
    keys.filter((key) => !used(key)),
    [],
  );
});

test('the app needs nothing that is left out of its download, or that Hermes cannot format', () => {
  const leftOut = (key) => new RegExp(serverOnly.sections).test(key.split('.')[0]);
  const named = captures(appCode, /['`](\w+\.[\w.-]*)(?:['`]|\$\{)/g);
  assert.deepEqual(named.filter(leftOut), []);
  const beyondHermes = ([key, forms]) =>
    named.some((name) => key.startsWith(name)) &&
    /, *(list|relativetime)/.test(Object.values(forms).join());
  assert.deepEqual([...english].filter(beyondHermes), []);
});

test('a reader gets the first of their languages that we have, whatever its country', () => {
  assert.equal(bestLanguage(['de-DE', 'pt-PT', 'en']), 'pt-BR');
  assert.equal(bestLanguage(['ES-mx']), 'es');
  assert.equal(bestLanguage(['de', '*', '']), 'en');
});

test('a phrase is worded late, and what people typed in it stays as typed', async () => {
  const t = await createTranslator('pt-BR', await readCatalogue('pt-BR'));
  const name = '$t(common.back) $& <b>"Ana"</b>';
  assert.equal(wordPhrase(t, phrase('errors.missing', { name })), `Falta ${name}.`);
  assert.equal(wordPhrase(t, 'common.back'), 'Voltar');
  assert.equal(wordPhrase(t, 'Already worded.'), 'Already worded.');
});
