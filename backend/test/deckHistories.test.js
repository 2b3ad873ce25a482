// Random histories, played against the real server and a naive reading of the rules at once.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DAY,
  GENDERS,
  HOUR,
  INTENTIONS,
  MINUTE,
  MODES,
  OPEN_FILTERS,
} from '@left-leaning-dating/rules';
import fc from 'fast-check';
import { postToMatch } from '../app/services/chats/messages.js';
import { newClientId, ok } from './support/client.js';
import { swipeOn } from './support/members.js';
import { NaiveDeck } from './support/naiveDeck.js';
import { ENGINES, startWorld } from './support/world.js';

const MEMBERS = 14;
const STEPS = 700;
// Each history starts days before a change of the clocks, and runs through several birthdays.
const HISTORIES = [
  {
    seed: 1,
    now: '2027-03-10T20:00:00Z',
    birthdays: ['1997-03-12', '1997-03-16', '1996-03-19', '1996-02-29'],
  },
  {
    seed: 2,
    now: '2027-11-03T03:00:00Z',
    birthdays: ['1997-11-05', '1997-11-08', '1996-11-12', '1990-01-01'],
  },
];

const { constantFrom: oneOf, subarray: someOf, record } = fc;
const STATES = ['OR', 'WY'];
const TAGS = ['books', 'vegan', 'spiritual'];
const rarely = (value, usually) =>
  fc.oneof({ weight: 6, arbitrary: fc.constant(usually) }, { weight: 1, arbitrary: value });

const zone = oneOf(
  'America/New_York',
  'America/Havana',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
);
const facts = record({
  gender: oneOf(...GENDERS),
  state: oneOf(...STATES),
  heightCm: oneOf(160, 170, 180),
  lifestyle: someOf(TAGS),
  intentions: someOf(['casual', 'still_deciding', 'organizing', 'new_in_town']),
  modes: rarely(oneOf({ dating: true, friendship: false }, { dating: false, friendship: true }), {
    dating: true,
    friendship: true,
  }),
});

const step = record({
  action: oneOf(
    ...`look swipe swipe swipe swipe swipe swipe swipe talk talk talk undo undo answerLike block unblock edit
    settings travel filter filter move photo wait wait`.split(/\s+/),
  ),
  who: fc.nat(MEMBERS - 1),
  pick: fc.nat(999),
  mode: oneOf(...MODES),
  like: fc.boolean(),
  facts,
  zone,
  settings: record({ dailyLimit: oneOf(1, 3, 5), hidden: rarely(fc.constant(true), false) }),
  position: fc.option(
    record({ lat: oneOf(45.49, 45.52, 45.9), lng: oneOf(-122.51, -122.45, -121.9) }),
  ),
  filters: record({
    genders: rarely(someOf(GENDERS), []),
    ageMin: oneOf(18, 18, 30),
    ageMax: oneOf(99, 99, 30),
    heightMin: rarely(fc.constant(170), null),
    heightMax: rarely(fc.constant(170), null),
    distanceKm: oneOf(null, null, 10, 50),
    states: rarely(someOf(STATES), []),
    lifestyle: rarely(someOf(TAGS), []),
    intentions: rarely(someOf(['casual', 'organizing']), []),
  }),
  wait: oneOf(MINUTE, HOUR, 5 * HOUR, 13 * HOUR, DAY),
});

function actionsOn(world, naive, seen) {
  const among = (list, pick) => list[pick % list.length];

  async function look(member, { mode }) {
    const expected = naive.expected(member, mode);
    const { state, shown, card } = await ok(member.get(`/deck?mode=${mode}`));
    assert.deepEqual({ state, shown }, { state: expected.state, shown: expected.shown });
    seen.add(state);
    if (!card) return null;
    const person = expected.among.find(({ id }) => id === card.id);
    assert.ok(person, `${card.displayName} should not have been dealt now`);
    naive.dealt(member, mode, person, expected);
    return person;
  }

  async function decide(from, to, { mode, like }) {
    const action = like ? 'like' : 'pass';
    const { id, match } = await ok(swipeOn(from, to.id, action, mode));
    assert.equal(Boolean(match), like && naive.likes(to, from, mode));
    naive.swipes.push({ id, from, to, mode, action });
    if (match) naive.matches.push({ id: match.id, pair: [from, to], mode, state: 'unstarted' });
    if (from.hands[mode].card === to) from.hands[mode].card = null;
  }

  const edit = async (member, changes) =>
    (await ok(member.patch('/profile', changes))) && Object.assign(member, changes);

  return {
    look,
    edit: (member, { facts }) => edit(member, facts),
    settings: (member, { settings }) => edit(member, settings),
    travel: (member, { zone }) => edit(member, { timeZone: zone }),
    wait: (member, { wait }) => world.clock.advance(wait),

    async swipe(member, step) {
      const person = await look(member, step);
      if (person) await decide(member, person, step);
    },
    async answerLike(member, step) {
      const { mode } = step;
      const likers = naive.members.filter(
        (person) =>
          naive.likes(person, member, mode) &&
          person.modes[mode] &&
          person.photoId &&
          !naive.standingSwipe(member, person, mode) &&
          !naive.blocked(member, person),
      );
      const { items } = await ok(member.get(`/likes?mode=${mode}`));
      assert.deepEqual(items.map(({ id }) => id).sort(), likers.map(({ id }) => id).sort());
      if (likers.length && member.photoId && member.modes[mode])
        await decide(member, among(likers, step.pick), step);
    },
    async talk(member, { like }) {
      for (const match of naive.matchesOf(member).filter(({ state }) => state === 'unstarted')) {
        const draft = {
          clientId: newClientId(),
          matchId: match.id,
          text: 'Hi',
          kind: like ? 'text' : 'farewell',
        };
        await postToMatch(world.ctx, member.id, draft);
        match.state = like ? 'active' : 'closed';
      }
    },
    async undo(member, { pick }) {
      const pass = among(
        naive.swipes.filter(
          ({ from, action, undone }) => from === member && action === 'pass' && !undone,
        ),
        pick,
      );
      if (pass) pass.undone = await ok(member.post(`/swipes/${pass.id}/undo`));
    },
    async block(member, { pick }) {
      const other = among(
        naive.members.filter((person) => person !== member),
        pick,
      );
      await ok(member.post('/blocks', { userId: other.id }));
      naive.blocks.add(`${member.id} ${other.id}`);
      for (const match of naive.matchesOf(member))
        if (match.pair.includes(other)) match.state = 'closed';
    },
    async unblock(member) {
      for (const other of naive.members) {
        if (naive.blocks.delete(`${member.id} ${other.id}`))
          await ok(member.delete(`/blocks/${other.id}`));
      }
    },
    async filter(member, { mode, filters }) {
      const wanted = {
        ...filters,
        intentions: filters.intentions.filter((id) => INTENTIONS[mode].includes(id)),
      };
      await ok(member.put(`/filters?mode=${mode}`, wanted));
      member.filters[mode] = { ...wanted, distanceKm: member.position ? wanted.distanceKm : null };
    },
    async move(member, { position }) {
      await ok(position ? member.put('/location', position) : member.delete('/location'));
      member.position = position;
      if (!position) for (const mode of MODES) member.filters[mode].distanceKm = null;
    },
    async photo(member, { pick }) {
      if (!member.photoId) member.photoId = await world.addPhoto(member);
      else if (pick % 3 === 0)
        member.photoId = (await ok(member.delete(`/media/${member.photoId}`))) && null;
    },
  };
}

const byMode = (make) => Object.fromEntries(MODES.map((mode) => [mode, make()]));

async function play(world, { seed, birthdays }) {
  const naive = new NaiveDeck(world.clock);
  const seen = new Set();
  const actions = actionsOn(world, naive, seen);
  const steps = fc.sample(step, { seed, numRuns: MEMBERS + STEPS, unbiased: true });

  for (const [index, start] of steps.splice(0, MEMBERS).entries()) {
    const wishes = {
      ...start.facts,
      timeZone: start.zone,
      birthDate: birthdays[index % birthdays.length],
    };
    const state = {
      dailyLimit: 5,
      filters: byMode(() => ({ ...OPEN_FILTERS })),
      hands: byMode(() => ({})),
    };
    naive.members.push({ ...(await world.member(wishes)), ...wishes, ...state });
    await actions.move(naive.members[index], start);
  }
  for (const [index, next] of steps.entries()) {
    try {
      await actions[next.action](naive.members[next.who], next);
      await actions.look(naive.members[next.pick % MEMBERS], next);
    } catch (error) {
      throw new Error(`Step ${index} (${next.action}) of seed ${seed}: ${error.message}`, {
        cause: error,
      });
    }
  }
  return seen;
}

for (const { engine, skip } of ENGINES) {
  for (const history of HISTORIES) {
    test(
      `the deck keeps its rules through random history ${history.seed} (${engine})`,
      { skip },
      async (t) => {
        const world = await startWorld({ engine, now: history.now, frozen: true });
        t.after(world.stop);
        const seen = await play(world, history);
        assert.deepEqual([...seen].sort(), [
          'card',
          'empty',
          'limit',
          'mode_off',
          'paused',
          'photo_needed',
        ]);
      },
    );
  }
}
