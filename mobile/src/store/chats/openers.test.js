import { PROMPTS } from '@left-leaning-dating/rules';
import { openersFor } from './openers';

test('an answer and a shared cause come first, and there are always two or three', () => {
  const answers = [
    { prompt: 'lend', text: 'The Dispossessed' },
    { prompt: 'potluck', text: 'Tamales' },
  ];
  expect(openersFor({ answers, causes: ['peace', 'transit'] }, ['transit'])).toEqual([
    expect.stringMatching(/^“The Dispossessed”\nWhy that book/),
    expect.stringMatching(/^We both picked “Public transit”/),
    expect.stringMatching(/^“Tamales”/),
  ]);
  expect(openersFor({ causes: ['peace'] }, ['transit'])[0]).toMatch(/^I saw “Peace”/);
  expect(openersFor()).toHaveLength(2);
});

test('every prompt has a question of its own, and an answer is quoted as text, cut between words', () => {
  const onAnswer = (prompt, text) => openersFor({ answers: [{ prompt, text }] })[0];
  expect(new Set(PROMPTS.map((prompt) => onAnswer(prompt, 'Yes'))).size).toBe(PROMPTS.length);
  expect(onAnswer('hope', 'Trees,\n\nmostly. '.repeat(12))).toMatch(
    /^“(Trees, mostly\. ){4}Trees…”/,
  );
  expect(onAnswer('hope', '🌹'.repeat(200))).toMatch(`“${'🌹'.repeat(70)}…”`);
  const tricky = '<b>{{question}} $t(common.back) $& </b>';
  expect(onAnswer('hope', tricky)).toMatch(`“${tricky}”\nI could use`);
});
