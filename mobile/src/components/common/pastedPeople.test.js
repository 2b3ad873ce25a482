import { readPastedPeople } from './pastedPeople';

const read = (text) =>
  readPastedPeople(text).people.map(({ email, label }) => `${label} = ${email}`);

test.each([
  [
    'kim@a.org, Sam@B.org;\r\n\njo@c.org ana@d.org',
    ['ki…@a… = kim@a.org', 'sa…@b… = sam@b.org', 'j…@c… = jo@c.org', 'an…@d… = ana@d.org'],
  ],
  [
    'Kim Lee <kim@a.org>, "Diaz, Sam (work)" <sam@b.org>',
    ['Kim Lee = kim@a.org', 'Diaz, Sam (work) = sam@b.org'],
  ],
  [
    'Lee, Kim <kim@a.org>; Dr. João Ávila <joão@b.org>;',
    ['Lee, Kim = kim@a.org', 'Dr. João Ávila = joão@b.org'],
  ],
  [
    'Kim Lee\tkim@a.org\nSam,sam@b.org\njo@c.org,Jo',
    ['Kim Lee = kim@a.org', 'Sam = sam@b.org', 'Jo = jo@c.org'],
  ],
  ['- Boss: mailto:boss@a.org.\n2) Aunt (aunt@b.org)', ['Boss = boss@a.org', 'Aunt = aunt@b.org']],
  ['"kim@a.org" <kim@a.org>, KIM@a.org', ['ki…@a… = kim@a.org']],
  ['Kim <kim@a.org>, kim@a.org', ['Kim = kim@a.org']],
  ['\u202APat O’Neil <\u200Eo’neil@a.org>\u202C', ["Pat O’Neil = o'neil@a.org"]],
  ['To: Kim <kim@a.org> Sam <sam@b.org>', ['To: Kim = kim@a.org', 'Sam = sam@b.org']],
])('reads %j', (text, people) => {
  expect(read(text)).toEqual(people);
  expect(readPastedPeople(text).unread).toEqual([]);
});

test('gives back what holds no usable address, and cuts a long name to a label', () => {
  const { people, unread } = readPastedPeople(
    `Uncle Bob\nsam@work, ${'N'.repeat(400)} <kim@a.org>\n"half, a@`,
  );
  expect(people).toEqual([{ email: 'kim@a.org', label: 'N'.repeat(60) }]);
  expect(unread).toEqual(['Uncle Bob', 'sam@work', '"half, a@']);
});
