// Random histories, played against the real server and a naive reading of the rules at once.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, INTENTIONS, MODES, OPEN_FILTERS } from '@left-leaning-dating/rules';
import fc from 'fast-check';
import { postToMatch } from '../app/services/chats/messages.js';
import { newClientId, ok, outcome } from './support/client.js';
import { MEMBERS, step } from './support/deckSteps.js';
import { swipeOn } from './support/members.js';
import { NaiveDeck } from './support/naiveDeck.js';
import { ENGINES, startWorld } from './support/world.js';

const STEPS = 600;
const UNPACED = { requestsAMinute: 1e9, requestsASecond: 1e9 };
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

function actionsOn(world, naive, seen) {
  const among = (list, pick) => list[pick % list.length];

  /** The server picks which one person stands behind each filter that it names, and counts them as shown. */
  async function learnWitnesses(member, mode, widen) {
    seen.add('widen');
    const possible = widen.flatMap((name) =>
      naive.eligible(member, mode, name).map(({ id }) => id),
    );
    for (const { personId } of await world.ctx.db
      .all`select person_id from sightings where viewer_id = ${member.id}`) {
      const pair = `${member.id} ${personId}`;
      assert.ok(naive.shown.has(pair) || possible.includes(personId));
      naive.shown.add(pair);
    }
  }

  async function look(member, { mode }) {
    const expected = naive.expected(member, mode);
    const { state, shown, card, widen } = await ok(member.get(`/deck?mode=${mode}`));
    assert.deepEqual([state, shown, widen], [expected.state, expected.shown, expected.widen]);
    seen.add(state);
    if (naive.members.some((person) => naive.daysAway(person) > 30)) seen.add('resting');
    if (widen?.length) await learnWitnesses(member, mode, widen);
    if (!card) return null;
    const person = expected.among.find(({ id }) => id === card.id);
    assert.ok(person, `${card.displayName} should not have been dealt now`);
    assert.equal(card.distanceBand, naive.band(member, person));
    if (member.position && person.position && !card.distanceBand) seen.add('unplaced');
    naive.dealt(member, mode, person, expected);
    return person;
  }

  async function decide(from, to, { mode, like }) {
    const action = like ? 'like' : 'pass';
    const { id, match } = await ok(swipeOn(from, to.id, action, mode));
    assert.equal(Boolean(match), like && naive.likes(to, from, mode));
    naive.swipes.push({ id, from, to, mode, action });
    if (like) naive.shown.add(`${to.id} ${from.id}`);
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
    leave: (member, { absence }) => (member.backAt = world.clock.now() + absence),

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
          naive.maySee(member, person),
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
    async withdraw(member, { pick }) {
      const likes = naive.swipes.filter(({ from, action }) => from === member && action === 'like');
      const like = among(likes, pick);
      if (!like) return;
      const matched = naive.likes(like.to, member, like.mode);
      const answer = await member.post(`/swipes/${like.id}/withdraw`);
      assert.equal(answer.status, matched ? 409 : 200);
      if (!matched) like.action = 'pass';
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
    async hide(member, { pick }) {
      const other = among(
        naive.members.filter((person) => person !== member),
        pick,
      );
      const { id } = await ok(member.post('/hidden-from', { email: other.email }));
      member.hiding.set(other, id);
      naive.hiddenFrom.add(`${member.id} ${other.id}`);
    },
    async unhide(member) {
      for (const [other, id] of member.hiding) {
        await ok(member.delete(`/hidden-from/${id}`));
        naive.hiddenFrom.delete(`${member.id} ${other.id}`);
      }
      member.hiding.clear();
    },
    async filter(member, { mode, filters }) {
      const wanted = {
        ...filters,
        intentions: filters.intentions.filter((id) => INTENTIONS[mode].includes(id)),
      };
      await ok(member.put(`/filters?mode=${mode}`, wanted));
      const distanceKm = wanted.distanceKm === 7 ? 10 : wanted.distanceKm;
      member.filters[mode] = { ...wanted, distanceKm: member.position ? distanceKm : null };
    },
    async move(member, { position }) {
      const answer = position ? member.put('/location', position) : member.delete('/location');
      assert.equal(await outcome(answer), naive.place(member, position) ? 'ok' : 'rate_limited');
      if (!position) for (const mode of MODES) member.filters[mode].distanceKm = null;
    },
    async photo(member, { pick }) {
      if (!member.photoId) member.photoId = await world.addPhoto(member);
      else if (pick % 3 === 0)
        member.photoId = (await ok(member.delete(`/media/${member.photoId}`))) && null;
    },
  };
}

/** Each of the member's requests is a visit. */
function visiting(naive, member) {
  for (const verb of ['get', 'put', 'post', 'patch', 'delete']) {
    const call = member[verb];
    member[verb] = (...request) => ((member.seenDay = naive.today()), call(...request));
  }
  return member;
}

const byMode = (make) => Object.fromEntries(MODES.map((mode) => [mode, make()]));

async function play(world, { seed, now, birthdays }) {
  const naive = new NaiveDeck(world.clock);
  const seen = new Set();
  const actions = actionsOn(world, naive, seen);
  const steps = fc.sample(step, { seed, numRuns: MEMBERS + STEPS, unbiased: true });

  for (const [index, start] of steps.splice(0, MEMBERS).entries()) {
    // The first few were last here weeks ago, so that some rest and wake early in the history.
    const away = index < 4;
    await world.rewind(Date.parse(now) - (away ? (32 - 3 * index) * DAY : 0));
    const wishes = {
      ...start.facts,
      timeZone: start.zone,
      birthDate: birthdays[index % birthdays.length],
    };
    const state = {
      dailyLimit: 5,
      moves: [],
      hiding: new Map(),
      backAt: away ? Date.parse(now) + (index + 1) * 3 * DAY : 0,
      filters: byMode(() => ({ ...OPEN_FILTERS })),
      hands: byMode(() => ({})),
    };
    naive.members.push(visiting(naive, { ...(await world.member(wishes)), ...wishes, ...state }));
    await actions.move(naive.members[index], start);
  }
  for (const [index, next] of steps.entries()) {
    try {
      const here = naive.members.filter(({ backAt }) => backAt <= world.clock.now());
      await actions[next.action](here[next.who % here.length], next);
      await actions.look(here[next.pick % here.length], next);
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
        const world = await startWorld({ engine, now: history.now, frozen: true, limits: UNPACED });
        t.after(world.stop);
        // The jobs of the start must end before the clock goes back, or they would clear its codes.
        await world.runJobs();
        const seen = await play(world, history);
        assert.deepEqual([...seen].sort(), [
          'card',
          'empty',
          'limit',
          'mode_off',
          'paused',
          'photo_needed',
          'resting',
          'unplaced',
          'widen',
        ]);
      },
    );
  }
}
