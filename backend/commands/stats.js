import { SMALLEST_GROUP } from '@left-leaning-dating/rules';
import { communityFigures, queueFigures, WEEKLY } from '../app/services/operator/figures.js';
import { withContext } from './community.js';

const LABELS = {
  joined: 'Joined',
  setUp: '  finished set-up',
  present: 'Present',
  matches: 'Matches',
  started: '  started',
  answered: '  answered',
  held: 'Photos held',
  overturned: '  approved by staff',
  mailSent: 'Mail sent',
  mailFailed: 'Mail failed',
};

const shown = (count) => String(count ?? `<${SMALLEST_GROUP}`);
const line = (label, cells) => label.padEnd(20) + cells.map((cell) => cell.padStart(8)).join('');

export const stats = withContext(async (ctx) => {
  const { weeks, emptyDecks } = await communityFigures(ctx);
  const queue = await queueFigures(ctx);
  const states = emptyDecks.states.map(({ state, members }) => `${state} ${members}`);
  return [
    line(
      'Week from Monday',
      weeks.map(({ start }) => start.slice(5)),
    ),
    ...WEEKLY.map((name) =>
      line(
        LABELS[name],
        weeks.map((week) => shown(week[name])),
      ),
    ),
    '',
    `Empty decks: ${[...states, `other states ${shown(emptyDecks.elsewhere)}`].join(', ')}`,
    `Open cases: ${queue.open}${queue.oldestAt ? `, the oldest since ${queue.oldestAt}` : ''}`,
  ].join('\n');
});
