import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readHeight, shownText, tidyText } from './index.js';
import { ideaForm, messageText, profileFields } from './schemas.js';

const { displayName, bio, pronouns, heightCm } = profileFields;

test('no character that Unicode calls invisible makes a name, a message or a title', () => {
  const unseen = Array.from({ length: 0xe1000 }, (_, point) => String.fromCodePoint(point)).filter(
    (character) => /[\p{Default_Ignorable_Code_Point}\u2800]/u.test(character),
  );
  assert.ok(['\uFE0F', '\u034F', '\u17B4'].every((character) => unseen.includes(character)));
  for (const text of [...unseen.map((character) => character.repeat(2)), '\u0301 \u0301']) {
    for (const field of [displayName, messageText, ideaForm.shape.title])
      assert.equal(field.safeParse(text).success, false, escape(text));
    assert.deepEqual([bio.parse(text), pronouns.parse(text)], ['', '']);
  }
});

test('emoji and writing that needs marks stay whole', () => {
  const emoji = ['❤️', '1️⃣', '👩🏽‍❤️‍💋‍👩🏿', '🏳️‍⚧️', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'];
  const names = [
    'Nguyễn Thị Hằng',
    'น้ำผึ้ง ปั้นที่',
    'श्रद्धा ज़ूँ',
    'ᾆσμα',
    'مُحَمَّد',
    'שָּׁ֑לוֹם',
    'བསྒྲུབས་ཧཱུྃ',
    'ကြွေးမြို့',
  ];
  for (const text of [...emoji, ...names, ...names.map((name) => name.normalize('NFD'))])
    assert.equal(messageText.parse(text), text);
});

test('a pile of marks gives way to its first, however it is built', () => {
  const marks = Array.from({ length: 36 }, (_, at) => String.fromCharCode(0x300 + at));
  for (const between of ['', '\u200D', '\u034F', '\uFE0F', '\u202A'])
    assert.equal(displayName.parse(`Zo${marks.join(between)}e`), 'Zo\u0300e');
  assert.equal(shownText(`ก${'้'.repeat(36)}`), 'ก้');
});

test('a run of blank lines is one, whatever stands in them', () => {
  for (const gap of ['\n', '\r\n', '\r', '\u2028', '\n \t', '\n\u200B', '\n\u2800'])
    assert.equal(messageText.parse(`a${gap.repeat(990)}\nb`), 'a\n\nb');
  for (const text of ['a\nb', 'a\r\n\r\nb', 'a\n\n  b']) assert.equal(shownText(text), text);
});

test('tidy text is left as it is by a second tidying', () => {
  const unit = fc.constantFrom('a', ' ', '\n', '\r', '\0', '\u0301', '\u200D', '\uFE0F', '\ud83d');
  const property = fc.property(fc.string({ unit, maxLength: 24 }), (typed) =>
    assert.equal(tidyText(tidyText(typed)), tidyText(typed)),
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a height is read as people type it', () => {
  const typings = {
    172: [
      '172',
      ' 172 cm',
      '172CM',
      '1.72',
      '1,72 m',
      '1m72',
      '172.4',
      '1 72',
      '1 metro e 72',
      '１７２',
    ],
    173: [
      `5'8"`,
      '5’8”',
      '5‘8',
      '5´8',
      '5 ft 8 in',
      "5' 8''",
      '5 8',
      '5-8',
      '5 – 08',
      '68 in',
      '68"',
    ],
    174: [`5'8.5"`, '5 ft 8½', '5 8 1/2'],
    180: ['5 11', '5 pies 11 pulgadas'],
    183: ['6', "6'", '6 ft', '6.0', '6-0'],
  };
  for (const [cm, all] of Object.entries(typings))
    for (const typed of all) assert.equal(readHeight(typed), Number(cm), typed);
  for (const typed of ['', 'tall', '17 2', '-172', '5 12', '58', '3', 6, 90])
    assert.match(heightCm.safeParse(typed).error.issues[0].message, /^fields.height/, typed);
  for (const typed of ['5.8', '5,10', '5.8 ft'])
    assert.equal(heightCm.safeParse(typed).error.issues[0].message, 'profile.height.unclear');
});
